import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AnalysisStore } from './analysisStore';
import type { MediaLocator, MediaSource } from './mediaLocator';

interface MediaSourceState {
  /** The linked items whose cloud file is being downloaded. */
  downloadingItemIds: ReadonlySet<string>;
  /**
   * Resolves to a URI for the player and puts the item first in the analysis queue. After `ready`,
   * the item's `durationMs` is known. Never rejects.
   */
  openMediaSource(itemId: string): Promise<MediaSource>;
}

export type MediaSourceStore = StoreApi<MediaSourceState>;

export function createMediaSourceStore(
  locator: MediaLocator,
  analysis: AnalysisStore,
): MediaSourceStore {
  let requestedItemId: string | null = null;

  const store = createStore<MediaSourceState>(() => ({
    ...locator.downloads.getState(),
    async openMediaSource(itemId) {
      requestedItemId = itemId;
      const source = await locator.locateMedia(itemId);
      if (source.status === 'ready') {
        // A slow download can finish after the learner has opened another item.
        if (requestedItemId === itemId) analysis.getState().prioritizeItem(itemId);
        else analysis.getState().enqueueItems([itemId]);
      }
      return source;
    },
  }));
  locator.downloads.subscribe((downloads) => store.setState(downloads));
  return store;
}
