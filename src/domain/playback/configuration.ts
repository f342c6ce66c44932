import { findOwningIndices } from '../practice/timeKeys';
import { findSentenceIndex } from '../segmentation/sentenceSearch';
import { getSentenceRange, requestSeek, selectSentenceAtPosition } from './cursor';
import type { PracticeSettings } from './practiceSettings';
import { findAdjacentIndex, getEffectiveMode, isAtSentenceEnd, isRunning } from './selectors';
import { stopAtSentenceEnd } from './sentenceEnd';
import { createPlaybackState, type PlaybackState, type Track } from './state';
import { pausePlayback, restartPlayback, startPlayback } from './transport';
import type { PracticeSelection } from './types';

/** Keeps only what outlasts an item. A pause that came first overrides `keepsPlaying`. */
export function unloadItem(state: PlaybackState, keepsPlaying: boolean): PlaybackState {
  const { nowMs, isFreePlayback, phase } = state;
  const isContinuing = isRunning(state) || (phase.kind === 'finished' && phase.shouldContinue);
  const initial = createPlaybackState(state.settings);
  return {
    ...initial,
    nowMs,
    isFreePlayback,
    phase: { kind: keepsPlaying && isContinuing ? 'playing' : 'paused' },
    audioFocus: state.audioFocus === 'interrupted' ? 'interrupted' : 'none',
    seek: { ...initial.seek, id: state.seek.id },
  };
}

/** In a sentence mode the item resumes at the start of the sentence at `positionMs`. */
export function loadItem(state: PlaybackState, track: Track, positionMs: number): PlaybackState {
  const loaded: PlaybackState = {
    ...state,
    isLoaded: true,
    track,
    playableDurationMs: track.durationMs,
    starredIndices: findOwningIndices(track.sentences, state.starTimesMs),
    phase: { kind: 'paused' },
    player: { ...state.player, lastRequestAtMs: state.nowMs },
  };
  const sentence = track.sentences[findSentenceIndex(track.sentences, positionMs)];
  const isSentenceMode = getEffectiveMode(loaded) !== 'continuous';
  const startMs = isSentenceMode ? Math.min(sentence.startMs, positionMs) : positionMs;
  const restored = selectSentenceAtPosition(startMs > 0 ? requestSeek(loaded, startMs) : loaded);
  return isRunning(state) ? startPlayback(restored) : restored;
}

function clearSelection(previous: PlaybackState): PlaybackState {
  const cleared = { ...previous, selection: null };
  // The end of a selection is usually not the end of the item.
  const hasFinishedSelection = previous.selection && previous.phase.kind === 'finished';
  return hasFinishedSelection ? stopAtSentenceEnd(cleared) : cleared;
}

function clearEmptySelection(state: PlaybackState): PlaybackState {
  const isEmpty = findAdjacentIndex(state, -1, 1) === null;
  return isEmpty ? clearSelection(state) : state;
}

export function changeStars(state: PlaybackState, starTimesMs: readonly number[]): PlaybackState {
  const starredIndices = findOwningIndices(state.track.sentences, starTimesMs);
  return clearEmptySelection({ ...state, starTimesMs, starredIndices });
}

function refreshSentenceRange(state: PlaybackState): PlaybackState {
  return { ...state, sentenceRange: getSentenceRange(state, state.sentenceIndex) };
}

/** The current sentence keeps its pass and its stop when the edit left its end in place. */
export function changeTrack(previous: PlaybackState, track: Track): PlaybackState {
  const playableDurationMs =
    track.durationMs === previous.track.durationMs ? previous.playableDurationMs : track.durationMs;
  const state = changeStars({ ...previous, track, playableDurationMs }, previous.starTimesMs);
  const endMs = previous.track.sentences[previous.sentenceIndex]?.endMs ?? 0;
  const indexAtEnd = findSentenceIndex(track.sentences, endMs - 1);
  const previousEndMs = track.sentences[indexAtEnd - 1]?.endMs ?? 0;
  const isEndUnchanged = track.sentences[indexAtEnd]?.endMs === endMs;
  const wasSplitAhead =
    previousEndMs > state.positionMs &&
    previousEndMs > (previous.track.sentences[previous.sentenceIndex - 1]?.endMs ?? 0);
  if (isEndUnchanged && !wasSplitAhead && !state.isPastLastSentence) {
    return refreshSentenceRange({ ...state, sentenceIndex: indexAtEnd });
  }

  const relocated = {
    ...selectSentenceAtPosition({ ...state, hasHeardSentence: false }),
    auditionEndMs: state.auditionEndMs,
  };
  if (!isAtSentenceEnd(state)) return relocated;
  return { ...relocated, phase: { kind: isRunning(state) ? 'playing' : 'paused' } };
}

export function changeSettings(previous: PlaybackState, settings: PracticeSettings): PlaybackState {
  const state = refreshSentenceRange({ ...previous, settings });
  if (settings.mode === previous.settings.mode) {
    const hasPendingPass = state.hasPendingPass && state.loopPass < settings.loopCount;
    return { ...state, hasPendingPass };
  }
  const reset = { ...state, loopPass: 1, hasPendingPass: false };
  return isAtSentenceEnd(reset) ? stopAtSentenceEnd(reset) : reset;
}

export function changeSelection(
  previous: PlaybackState,
  selection: PracticeSelection | null,
): PlaybackState {
  if (!selection) return clearSelection(previous);
  const state = clearEmptySelection({ ...previous, selection });
  return state.selection ? restartPlayback(state) : previous;
}

export function changeFreePlayback(previous: PlaybackState, isEnabled: boolean): PlaybackState {
  if (isEnabled === previous.isFreePlayback) return previous;
  const state = { ...pausePlayback(previous), isFreePlayback: isEnabled };
  return refreshSentenceRange({ ...state, loopPass: 1, hasPendingPass: false });
}
