import { clamp } from '../../utils/clamp';
import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { TimeRange } from '../segmentation/types';
import {
  applyPositionJump,
  playSentence,
  requestSeek,
  seekUnlessNear,
  selectSentence,
  selectSentenceAtPosition,
} from './cursor';
import {
  findAdjacentIndex,
  getArmedStopMs,
  hasReachedStop,
  isRunning,
  isSkippingSilence,
  STOP_TOLERANCE_MS,
} from './selectors';
import {
  finishPlayback,
  hasNextStep,
  markPassCompleted,
  playNextStep,
  stopAtSentenceEnd,
} from './sentenceEnd';
import type { PlaybackState } from './state';

const UNSEGMENTED_SKIP_MS = 10_000;

export function restartPlayback(previous: PlaybackState): PlaybackState {
  // An early end can be temporary, as with an external drive that was disconnected.
  const state = { ...previous, playableDurationMs: previous.track.durationMs };
  const firstIndex = findAdjacentIndex(state, -1, 1);
  const startsAtSentence = (state.selection && !state.isFreePlayback) || isSkippingSilence(state);
  if (firstIndex !== null && startsAtSentence) return playSentence(state, firstIndex);
  return applyPositionJump(requestSeek({ ...state, phase: { kind: 'playing' } }, 0));
}

function resumeFromSentenceEnd(state: PlaybackState): PlaybackState {
  return hasNextStep(state) ? playNextStep(state) : restartPlayback(state);
}

function resumeFromPause(state: PlaybackState): PlaybackState {
  // The player can come to rest after the stop although the pause was requested before it.
  if (hasReachedStop(state)) return resumeFromSentenceEnd(markPassCompleted(state));
  const isAtMediaEnd = state.positionMs >= state.playableDurationMs - STOP_TOLERANCE_MS;
  if (isAtMediaEnd && getArmedStopMs(state) === null) return restartPlayback(state);

  const playing: PlaybackState = { ...state, phase: { kind: 'playing' } };
  const startMs = state.sentenceRange?.startMs ?? 0;
  const isInLeadingSilence = isSkippingSilence(state) && state.positionMs < startMs;
  return isInLeadingSilence ? seekUnlessNear(playing, startMs) : playing;
}

export function startPlayback(state: PlaybackState): PlaybackState {
  if (!state.isLoaded) return { ...state, phase: { kind: 'playing' } };
  switch (state.phase.kind) {
    case 'playing':
    case 'countdown':
      return state;
    case 'paused':
      return resumeFromPause(state);
    case 'stoppedAtEnd':
      return resumeFromSentenceEnd(state);
    case 'finished':
      return restartPlayback(state);
  }
}

export function pausePlayback(state: PlaybackState): PlaybackState {
  if (state.phase.kind === 'countdown') return stopAtSentenceEnd(state);
  if (state.phase.kind === 'finished' && state.phase.shouldContinue) {
    return { ...state, phase: { kind: 'finished', shouldContinue: false } };
  }
  if (state.phase.kind !== 'playing') return state;
  return { ...state, phase: { kind: 'paused' }, fastForward: null, auditionEndMs: null };
}

export function seekToPosition(state: PlaybackState, positionMs: number): PlaybackState {
  if (!Number.isFinite(positionMs)) return state;
  const targetMs = clamp(positionMs, 0, state.playableDurationMs);
  const moved = applyPositionJump(requestSeek(state, targetMs));
  // A player that is started at its end either restarts or reports nothing.
  const isPlayingAtEnd = moved.phase.kind === 'playing' && targetMs === state.playableDurationMs;
  return isPlayingAtEnd ? finishPlayback(moved) : moved;
}

/** Without a previous sentence the current one repeats; without a next one nothing changes. */
export function skipSentence(state: PlaybackState, direction: -1 | 1): PlaybackState {
  const { sentenceIndex } = state;
  if (sentenceIndex < 0) {
    return seekToPosition(state, state.positionMs + direction * UNSEGMENTED_SKIP_MS);
  }
  const index = findAdjacentIndex(state, sentenceIndex, direction);
  if (index !== null) return playSentence(state, index);
  return direction < 0 ? playSentence(state, sentenceIndex) : state;
}

export function replaySentence(state: PlaybackState): PlaybackState {
  if (state.sentenceIndex >= 0) return playSentence(state, state.sentenceIndex);
  return startPlayback(skipSentence(state, -1));
}

export function startAudition(state: PlaybackState, range: TimeRange): PlaybackState {
  const selected = selectSentence(state, findSentenceIndex(state.track.sentences, range.startMs));
  return requestSeek(
    { ...selected, phase: { kind: 'playing' }, fastForward: null, auditionEndMs: range.endMs },
    range.startMs,
  );
}

export function startFastForward(state: PlaybackState): PlaybackState {
  if (state.fastForward || state.phase.kind === 'finished') return state;
  return {
    ...state,
    phase: { kind: 'playing' },
    fastForward: { wasRunning: isRunning(state) },
    auditionEndMs: null,
  };
}

export function stopFastForward(state: PlaybackState): PlaybackState {
  if (!state.fastForward) return state;
  const kind = state.fastForward.wasRunning ? 'playing' : 'paused';
  const released: PlaybackState = { ...state, phase: { kind }, fastForward: null };
  return hasReachedStop(released) ? selectSentenceAtPosition(released) : released;
}
