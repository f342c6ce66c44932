import { getSpeechRange, padSpeechRange } from '../practice/speechTiming';
import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { TimeRange } from '../segmentation/types';
import { isSkippingSilence, STOP_TOLERANCE_MS } from './selectors';
import type { PlaybackState } from './state';

const SEEK_TIMEOUT_MS = 5000;
/** A smaller distance is not worth the gap in the sound that a seek causes. */
const SEEK_THRESHOLD_MS = 50;

export function getSentenceRange(state: PlaybackState, sentenceIndex: number): TimeRange | null {
  const sentence = state.track.sentences[sentenceIndex];
  if (!sentence) return null;
  if (!isSkippingSilence(state)) return sentence;
  return padSpeechRange(getSpeechRange(state.track, sentence), sentence);
}

/** Makes a sentence current, on its first pass. The position does not change. */
export function selectSentence(state: PlaybackState, sentenceIndex: number): PlaybackState {
  return {
    ...state,
    sentenceIndex,
    sentenceRange: getSentenceRange(state, sentenceIndex),
    isPastLastSentence: false,
    hasHeardSentence: state.hasHeardSentence && sentenceIndex === state.sentenceIndex,
    loopPass: 1,
    hasPendingPass: false,
    auditionEndMs: null,
  };
}

/** Selects the first sentence whose stop is still ahead of the position. */
export function selectSentenceAtPosition(state: PlaybackState): PlaybackState {
  const { sentences } = state.track;
  const positionMs = state.positionMs + STOP_TOLERANCE_MS;
  const index = findSentenceIndex(sentences, positionMs);
  const selected = selectSentence(state, index);
  if (!selected.sentenceRange || positionMs < selected.sentenceRange.endMs) return selected;
  if (index < sentences.length - 1) return selectSentence(state, index + 1);
  return { ...selected, isPastLastSentence: true };
}

export function requestSeek(state: PlaybackState, targetMs: number): PlaybackState {
  return {
    ...state,
    positionMs: targetMs,
    seek: {
      id: state.seek.id + 1,
      status: 'requested',
      originMs: state.player.reportedPositionMs,
      targetMs,
      deadlineMs: state.nowMs + SEEK_TIMEOUT_MS,
    },
  };
}

export function seekUnlessNear(state: PlaybackState, targetMs: number): PlaybackState {
  const isNear = Math.abs(state.positionMs - targetMs) <= SEEK_THRESHOLD_MS;
  return isNear ? state : requestSeek(state, targetMs);
}

export function playSentence(state: PlaybackState, sentenceIndex: number): PlaybackState {
  const selected = selectSentence(state, sentenceIndex);
  if (!selected.sentenceRange) return state;
  return requestSeek({ ...selected, phase: { kind: 'playing' } }, selected.sentenceRange.startMs);
}

/** Adopts `state.positionMs` as a new position: only playback that was audible continues. */
export function applyPositionJump(state: PlaybackState): PlaybackState {
  const kind = state.phase.kind === 'playing' ? 'playing' : 'paused';
  return selectSentenceAtPosition({ ...state, phase: { kind } });
}
