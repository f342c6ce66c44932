import { findContinueItem } from '../../domain/library/itemQueries';
import {
  getResumePositionMs,
  hasEndedEarly,
  isPlayingWholeItem,
} from '../../domain/playback/selectors';
import type { PlaybackState } from '../../domain/playback/state';
import type { PlayerDependencies } from './PlayerDependencies';
import type { PlaybackController } from './playbackController';

const SAVE_INTERVAL_MS = 5000;

export interface PositionSaver {
  savePosition(): void;
  /** Saves a last time. */
  stopSaving(): void;
}

/** Starts saving the progress of the item that `controller` has just loaded. */
export function startPositionSaver(
  { library, services }: PlayerDependencies,
  controller: PlaybackController,
  itemId: string,
): PositionSaver {
  const { appLifecycle, clock } = services;
  const restoreSeekId = controller.getState().seek.id;
  const latestPlayedAt = findContinueItem(library.getState().items)?.lastPlayedAt;
  /** Keeps this item the last one played when the wall clock has been set back. */
  const minimumTimestampMs = latestPlayedAt ? Date.parse(latestPlayedAt) + 1 : 0;
  let previous = controller.getState();
  let hasPlayed = false;
  let savedAtMs = -Infinity;

  function savePosition(): void {
    const state = controller.getState();
    // Opening an item changes nothing: it stays finished, or at its exact position.
    const hasMoved = state.seek.id !== restoreSeekId;
    if (!state.isLoaded || (!hasPlayed && !hasMoved)) return;
    savedAtMs = state.nowMs;
    const timestamp = new Date(Math.max(clock.getWallTimeMs(), minimumTimestampMs)).toISOString();
    const isFinished = state.phase.kind === 'finished' && !hasEndedEarly(state);
    library
      .getState()
      .updateItem(itemId, {
        lastPositionMs: getResumePositionMs(state),
        lastSentenceIndex: Math.max(0, state.sentenceIndex),
        ...(isPlayingWholeItem(state) && { finishedAt: isFinished ? timestamp : null }),
        ...(hasPlayed && { lastPlayedAt: timestamp }),
      })
      // The next save repeats this one, and a toast every 5 s would help nobody.
      .catch((error: unknown) => console.warn(`Position save failed for item ${itemId}`, error));
  }

  function isSaveDue(state: PlaybackState): boolean {
    if (state.phase.kind === 'playing') return state.nowMs - savedAtMs >= SAVE_INTERVAL_MS;
    return state.phase.kind !== previous.phase.kind || state.seek.id !== previous.seek.id;
  }

  function handleStateChange(): void {
    const state = controller.getState();
    hasPlayed ||= state.player.isPlaying;
    if (isSaveDue(state)) savePosition();
    previous = state;
  }

  const subscriptions = [
    controller.addStateListener(handleStateChange),
    appLifecycle.addListener((visibility) => {
      if (visibility === 'background') savePosition();
    }),
  ];

  return {
    savePosition,
    stopSaving() {
      savePosition();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
