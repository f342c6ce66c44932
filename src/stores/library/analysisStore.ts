import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasNewContent } from '../../domain/library/linkMatching';
import { compareSortIndexes } from '../../domain/library/ordering';
import type { MediaItem } from '../../domain/library/types';
import { analyzeItem, saveAnalysisStatus, type AnalysisDependencies } from './analyzeItem';

export type AnalysisStatus = 'idle' | 'queued' | 'running' | 'failed';

interface AnalysisState {
  /** In the order in which they will run. */
  queuedItemIds: ReadonlySet<string>;
  runningItemId: string | null;
  /** The running job's progress, 0..1 in steps of 0.01. */
  progress: number;
  /** Includes items that have subtitles but no waveform, whose `segStatus` stays `ready`. */
  failedItemIds: ReadonlySet<string>;
  /** Appends the items that have no waveform and have not failed. */
  enqueueItems(itemIds: string[]): void;
  /** Analyzes `itemId` now if it needs it. The interrupted job runs again afterwards. */
  prioritizeItem(itemId: string): void;
  retryAnalysis(itemId: string): void;
}

export type AnalysisStore = StoreApi<AnalysisState>;

export function getAnalysisStatus(state: AnalysisState, itemId: string): AnalysisStatus {
  if (state.runningItemId === itemId) return 'running';
  if (state.queuedItemIds.has(itemId)) return 'queued';
  return state.failedItemIds.has(itemId) ? 'failed' : 'idle';
}

/** A linked item waits until it is opened, because reading a cloud file downloads it. */
function isDueAtLaunch(item: MediaItem): boolean {
  return !item.linked || item.segStatus === 'analyzing';
}

export function createAnalysisStore(dependencies: AnalysisDependencies): AnalysisStore {
  const { library } = dependencies;
  const storedItems = Object.values(library.getState().items);
  let runningJob = new AbortController();

  const store = createStore<AnalysisState>((set, get) => ({
    queuedItemIds: new Set(),
    runningItemId: null,
    progress: 0,
    failedItemIds: new Set(
      storedItems.filter((item) => item.segStatus === 'failed').map((item) => item.id),
    ),
    enqueueItems(itemIds) {
      setQueue([...get().queuedItemIds, ...itemIds.filter(needsJob)]);
    },
    prioritizeItem(itemId) {
      if (!needsJob(itemId)) return;
      const { queuedItemIds, runningItemId } = get();
      runningJob.abort();
      setQueue([itemId, ...(runningItemId === null ? [] : [runningItemId]), ...queuedItemIds]);
    },
    retryAnalysis(itemId) {
      set({ failedItemIds: new Set([...get().failedItemIds].filter((id) => id !== itemId)) });
      if (needsJob(itemId)) setQueue([itemId, ...get().queuedItemIds]);
    },
  }));

  function needsJob(itemId: string): boolean {
    const { runningItemId, failedItemIds } = store.getState();
    const isRunning = itemId === runningItemId && !runningJob.signal.aborted;
    return lacksWaveform(itemId) && !isRunning && !failedItemIds.has(itemId);
  }

  function lacksWaveform(itemId: string): boolean {
    return library.getState().items[itemId]?.hasWaveform === false;
  }

  function setQueue(itemIds: string[]): void {
    store.setState({ queuedItemIds: new Set(itemIds) });
    if (store.getState().runningItemId === null) void runNextJob();
  }

  function reportProgress(fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress !== store.getState().progress) store.setState({ progress });
  }

  async function recordFailure(itemId: string): Promise<void> {
    // If this write fails too, the row stays `analyzing` and is queued again at the next launch.
    await saveAnalysisStatus(library, itemId, 'failed').catch(() => undefined);
    store.setState(({ failedItemIds }) => ({ failedItemIds: new Set([...failedItemIds, itemId]) }));
  }

  async function runNextJob(): Promise<void> {
    const [itemId = null, ...remainingIds] = [...store.getState().queuedItemIds].filter(
      lacksWaveform,
    );
    runningJob = new AbortController();
    const { signal } = runningJob;
    store.setState({ runningItemId: itemId, queuedItemIds: new Set(remainingIds), progress: 0 });
    if (itemId === null) return;

    try {
      await analyzeItem(dependencies, itemId, { signal, onProgress: reportProgress });
    } catch {
      if (!signal.aborted) await recordFailure(itemId);
    }
    void runNextJob();
  }

  library.subscribe(({ items }, previous) => {
    const { runningItemId: itemId, enqueueItems } = store.getState();
    if (itemId === null || !(itemId in previous.items)) return;
    if (itemId in items && !hasNewContent(previous.items[itemId], items[itemId].sizeBytes)) return;
    // The item was deleted, or its file was replaced and needs another job.
    runningJob.abort();
    enqueueItems([itemId]);
  });
  const dueItems = storedItems.filter((item) => !item.hasWaveform && isDueAtLaunch(item));
  store.getState().enqueueItems(dueItems.sort(compareSortIndexes).map((item) => item.id));
  return store;
}
