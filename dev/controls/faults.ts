import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeBillingOutcome } from '../FakeBilling';

/** A `stalled` operation waits until the fault changes or the operation is cancelled. */
export interface Faults {
  copy: 'none' | 'stalled' | 'ioFailed' | 'outOfSpace';
  /** Restricts `copy` to the source file with this name. */
  copyFileName: string | null;
  analysis: 'none' | 'stalled' | 'failed';
  mediaLoad: 'none' | 'stalled' | 'failed';
  databaseOpen: 'none' | 'stalled' | 'failed' | 'newerVersion';
  databaseWrite: 'none' | 'failed';
  microphone: 'granted' | 'refused';
  notifications: 'granted' | 'refused';
  audioFocus: 'granted' | 'refused';
  billing: FakeBillingOutcome;
}

export type FaultStore = StoreApi<Faults>;

export function createFaultStore(initialFaults: Partial<Faults>): FaultStore {
  return createStore<Faults>(() => ({
    copy: 'none',
    copyFileName: null,
    analysis: 'none',
    mediaLoad: 'none',
    databaseOpen: 'none',
    databaseWrite: 'none',
    microphone: 'granted',
    notifications: 'granted',
    audioFocus: 'granted',
    billing: 'success',
    ...initialFaults,
  }));
}

/** Resolves when `isStalled` returns false or `signal` aborts. */
export function waitWhileStalled(
  faults: FaultStore,
  isStalled: () => boolean,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    function checkCondition(): void {
      if (isStalled() && !signal?.aborted) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = faults.subscribe(checkCondition);
    signal?.addEventListener('abort', checkCondition);
    checkCondition();
  });
}
