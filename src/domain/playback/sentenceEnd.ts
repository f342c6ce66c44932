import { getMatchedCountdownMs, getSpeechRange } from '../practice/speechTiming';
import { playSentence, seekUnlessNear, selectSentence, selectSentenceAtPosition } from './cursor';
import {
  findAdjacentIndex,
  getArmedStopMs,
  getEffectiveMode,
  getEffectiveRate,
  hasReachedStop,
  isSkippingSilence,
  STOP_TOLERANCE_MS,
} from './selectors';
import type { PlaybackState } from './state';

const READING_TIME_MS = 1500;

/** Ends the item. A fast-forward from pause does not lead into the next lesson. */
export function finishPlayback(state: PlaybackState): PlaybackState {
  const mode = getEffectiveMode(state);
  const wasRunning = state.fastForward?.wasRunning ?? true;
  const isHandsFree = mode === 'loop' ? state.settings.handsFreeLoop : mode !== 'pauseAtEnd';
  const shouldContinue = wasRunning && isHandsFree;
  return {
    ...state,
    phase: { kind: 'finished', shouldContinue },
    hasHeardSentence: true,
    fastForward: null,
    auditionEndMs: null,
  };
}

export function hasNextStep(state: PlaybackState): boolean {
  return state.hasPendingPass || findAdjacentIndex(state, state.sentenceIndex, 1) !== null;
}

/** Waits for the learner at the end of the current sentence. */
export function stopAtSentenceEnd(state: PlaybackState): PlaybackState {
  if (hasNextStep(state)) return { ...state, phase: { kind: 'stoppedAtEnd' } };
  return { ...state, phase: { kind: 'finished', shouldContinue: false } };
}

/** Plays what follows a completed pass: the next pass, the next sentence, or nothing. */
export function playNextStep(state: PlaybackState): PlaybackState {
  const { sentenceIndex, sentenceRange } = state;
  if (state.hasPendingPass) {
    return { ...playSentence(state, sentenceIndex), loopPass: state.loopPass + 1 };
  }
  const nextIndex = findAdjacentIndex(state, sentenceIndex, 1);
  if (nextIndex === null) return finishPlayback(state);

  const next = selectSentence({ ...state, phase: { kind: 'playing' } }, nextIndex);
  const playsThroughGap =
    nextIndex === sentenceIndex + 1 &&
    !isSkippingSilence(state) &&
    state.selection?.kind !== 'starred';
  const startMs = playsThroughGap ? sentenceRange?.endMs : next.sentenceRange?.startMs;
  return seekUnlessNear(next, startMs ?? state.positionMs);
}

function startCountdown(state: PlaybackState): PlaybackState {
  const { settings, track } = state;
  const durationMs = settings.matchSentenceLength
    ? getMatchedCountdownMs(
        getSpeechRange(track, track.sentences[state.sentenceIndex]),
        getEffectiveRate(state),
      )
    : settings.intervalSec * 1000;
  const deadlineMs = state.nowMs + durationMs;
  return { ...state, phase: { kind: 'countdown', durationMs, deadlineMs } };
}

/** Counts the current pass as heard, without deciding what follows. */
export function markPassCompleted(state: PlaybackState): PlaybackState {
  const hasPendingPass =
    getEffectiveMode(state) === 'loop' && state.loopPass < state.settings.loopCount;
  return { ...state, hasHeardSentence: true, hasPendingPass };
}

function completeAudition(state: PlaybackState, endMs: number): PlaybackState {
  const paused: PlaybackState = { ...state, auditionEndMs: null, phase: { kind: 'paused' } };
  const isWholeSentence = endMs >= (state.sentenceRange?.endMs ?? Infinity);
  if (state.isFreePlayback || !isWholeSentence) return paused;
  return stopAtSentenceEnd({ ...paused, hasHeardSentence: true });
}

/** Applies the mode's rule at the armed stop. */
export function completePass(playing: PlaybackState): PlaybackState {
  if (playing.auditionEndMs !== null) return completeAudition(playing, playing.auditionEndMs);
  const state = markPassCompleted(playing);
  switch (getEffectiveMode(state)) {
    case 'continuous':
      return playNextStep(state);
    case 'pauseAtEnd':
      return stopAtSentenceEnd(state);
    case 'interval':
      return startCountdown(state);
    case 'loop':
      if (state.settings.handsFreeLoop) return startCountdown(state);
      return state.hasPendingPass ? playNextStep(state) : stopAtSentenceEnd(state);
  }
}

/**
 * Continuous mode has no pause in which to read a text that appears after listening, so the sentence
 * counts as heard for its last `READING_TIME_MS`, or for its second half if that is shorter.
 */
function markHeardBeforeEnd(state: PlaybackState): PlaybackState {
  const { sentenceRange, settings } = state;
  if (!sentenceRange || settings.textVisibility !== 'afterListening') return state;
  if (getEffectiveMode(state) !== 'continuous') return state;
  const { startMs, endMs } = sentenceRange;
  const heardAtMs = Math.max(endMs - READING_TIME_MS, (startMs + endMs) / 2);
  return state.positionMs >= heardAtMs ? { ...state, hasHeardSentence: true } : state;
}

function followPosition(state: PlaybackState): PlaybackState {
  const { sentenceRange } = state;
  if (getArmedStopMs(state) !== null) return hasReachedStop(state) ? completePass(state) : state;

  // Only a seek moves back: a player can report a position just before the sentence it sought.
  const hasLeftSentence =
    sentenceRange !== null && state.positionMs >= sentenceRange.endMs - STOP_TOLERANCE_MS;
  return hasLeftSentence && !state.isPastLastSentence ? selectSentenceAtPosition(state) : state;
}

/** Acts on the time and position that have been reached. It runs after every event. */
export function advancePlayback(state: PlaybackState): PlaybackState {
  const { phase } = state;
  if (phase.kind === 'countdown') {
    return state.nowMs >= phase.deadlineMs ? playNextStep(state) : state;
  }
  return phase.kind === 'playing' ? followPosition(markHeardBeforeEnd(state)) : state;
}
