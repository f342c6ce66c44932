import { createStore } from 'zustand/vanilla';

import { deleteStars, insertStar, readStarTimes } from '../../database/starRepository';
import { findOwningIndex, getTimeKeyMs } from '../../domain/practice/timeKeys';
import type { Database } from '../../services/database/Database';
import type { ItemSession } from './itemSession';
import type { PlaybackController } from './playbackController';
import type { PlayerDependencies } from './PlayerDependencies';
import type { StarsState, StarsStore } from './types';

export function createStarsStore(
  { connection, toast }: PlayerDependencies,
  controller: PlaybackController,
  session: ItemSession,
): StarsStore {
  function applyStars(starTimesMs: number[]): void {
    controller.dispatchEvent({ type: 'starsChanged', starTimesMs });
  }

  async function loadStars(itemId: string): Promise<void> {
    try {
      const starTimesMs = await connection.runQuery((database) => readStarTimes(database, itemId));
      if (session.getState().itemId === itemId) applyStars(starTimesMs);
    } catch (error) {
      console.warn(`Reading the stars of item ${itemId} failed`, error);
    }
  }

  /** The change is already shown, so a failed write has to be taken back. */
  function saveChange(itemId: string, write: (database: Database) => Promise<void>): void {
    connection.runTransaction(write).catch((error: unknown) => {
      toast.getState().reportSaveFailure(error);
      return loadStars(itemId);
    });
  }

  const store = createStore<StarsState>(() => ({
    starredIndices: controller.getState().starredIndices,
    toggleStar(sentenceIndex) {
      const { itemId } = session.getState();
      const { starTimesMs, track } = controller.getState();
      if (itemId === null || !track.sentences[sentenceIndex]) return;

      // A merged sentence can own several stars.
      const ownedTimesMs = starTimesMs.filter(
        (timeMs) => findOwningIndex(track.sentences, timeMs) === sentenceIndex,
      );
      if (ownedTimesMs.length > 0) {
        applyStars(starTimesMs.filter((timeMs) => !ownedTimesMs.includes(timeMs)));
        saveChange(itemId, (database) => deleteStars(database, itemId, ownedTimesMs));
      } else {
        const timeMs = getTimeKeyMs(track, sentenceIndex);
        applyStars([...starTimesMs, timeMs]);
        saveChange(itemId, (database) => insertStar(database, itemId, timeMs));
      }
    },
  }));

  controller.addStateListener(() => {
    const { starredIndices } = controller.getState();
    if (starredIndices !== store.getState().starredIndices) store.setState({ starredIndices });
  });
  session.subscribe(({ itemId, loadStatus }) => {
    if (itemId !== null && loadStatus === 'loading') void loadStars(itemId);
  });
  return store;
}
