import { useAppStore } from '../../hooks/useStores';
import { getAnalysisStatus } from '../../stores/library/analysisStore';
import type { ItemActivity } from './itemStatus';

/** Work on another item does not render the caller. */
export function useItemActivity(itemId: string): ItemActivity {
  return {
    analysisStatus: useAppStore('analysis', (state) => getAnalysisStatus(state, itemId)),
    analysisProgress: useAppStore('analysis', (state) =>
      state.runningItemId === itemId ? state.progress : 0,
    ),
    isDownloading: useAppStore('mediaSource', (state) => state.downloadingItemIds.has(itemId)),
    copyProgress: useAppStore('linkedCopy', (state) => state.progressByItemId[itemId]),
  };
}
