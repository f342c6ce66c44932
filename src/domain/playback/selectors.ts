import { clamp } from '../../utils/clamp';
import { findSelectedIndex } from '../practice/selection';
import type { PlaybackMode } from './practiceSettings';
import type { PlaybackState } from './state';

const FAST_FORWARD_RATE = 2;
/** A smaller difference between the stated and the real duration is an inexact header. */
const EARLY_END_TOLERANCE_MS = 5000;
/** A position this close before a stop counts as the stop: no timer is more exact. */
export const STOP_TOLERANCE_MS = 3;

export function isRunning({ phase }: PlaybackState): boolean {
  return phase.kind === 'playing' || phase.kind === 'countdown';
}

export function isAtSentenceEnd({ phase }: PlaybackState): boolean {
  return phase.kind === 'stoppedAtEnd' || phase.kind === 'countdown';
}

export function getEffectiveMode(state: PlaybackState): PlaybackMode {
  const isUnsegmented = state.isLoaded && state.track.sentences.length === 0;
  return isUnsegmented || state.isFreePlayback ? 'continuous' : state.settings.mode;
}

export function getEffectiveRate(state: PlaybackState): number {
  if (state.fastForward) return FAST_FORWARD_RATE;
  return state.loopPass > 1 ? 1 : state.settings.speed;
}

export function isSkippingSilence(state: PlaybackState): boolean {
  return state.settings.skipSilence && !state.isFreePlayback;
}

/** Returns the position at which the current pass ends, or null when playback runs on. */
export function getArmedStopMs(state: PlaybackState): number | null {
  if (state.auditionEndMs !== null) return state.auditionEndMs;
  if (state.fastForward || state.isFreePlayback || state.isPastLastSentence) return null;
  const isPlainContinuous =
    state.settings.mode === 'continuous' && !state.selection && !state.settings.skipSilence;
  return isPlainContinuous ? null : (state.sentenceRange?.endMs ?? null);
}

export function hasReachedStop(state: PlaybackState): boolean {
  const stopMs = getArmedStopMs(state);
  return stopMs !== null && state.positionMs >= stopMs - STOP_TOLERANCE_MS;
}

/** Returns the nearest playable sentence after or before `fromIndex`, or null without one. */
export function findAdjacentIndex(
  state: PlaybackState,
  fromIndex: number,
  direction: -1 | 1,
): number | null {
  const { sentences } = state.track;
  const index = findSelectedIndex(
    {
      sentences,
      starredIndices: state.starredIndices,
      selection: state.isFreePlayback ? null : state.selection,
    },
    fromIndex,
    direction,
  );
  return index !== null && sentences[index].startMs < state.playableDurationMs ? index : null;
}

/** False in a starred or passage practice and in Edit, which neither finish nor restart the item. */
export function isPlayingWholeItem(state: PlaybackState): boolean {
  return !state.selection && !state.isFreePlayback;
}

/** True when the player ran out of media, as it does when an external drive is disconnected. */
export function hasEndedEarly(state: PlaybackState): boolean {
  return state.track.durationMs - state.playableDurationMs > EARLY_END_TOLERANCE_MS;
}

/** Returns the position to store. It identifies the current sentence, also at a boundary. */
export function getResumePositionMs(state: PlaybackState): number {
  const { sentenceIndex, track } = state;
  const positionMs = Math.round(state.positionMs);
  if (sentenceIndex < 0 || state.isPastLastSentence) return positionMs;
  const previousEndMs = track.sentences[sentenceIndex - 1]?.endMs ?? 0;
  return clamp(positionMs, previousEndMs, track.sentences[sentenceIndex].endMs - 1);
}
