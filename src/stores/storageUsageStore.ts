import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '../services/fileStorage/FileStorage';
import { MEDIA_DIRECTORY } from './library/mediaFiles';
import { RECORDING_DIRECTORY } from './player/recordingFiles';

const STORAGE_DIRECTORIES = [MEDIA_DIRECTORY, RECORDING_DIRECTORY];

interface StorageUsageState {
  /** The size of the imported media and the recordings; null until it has been measured. */
  usedBytes: number | null;
  measureUsage(): Promise<void>;
}

export type StorageUsageStore = StoreApi<StorageUsageState>;

export function createStorageUsageStore(fileStorage: FileStorage): StorageUsageStore {
  return createStore<StorageUsageState>((set) => ({
    usedBytes: null,
    async measureUsage() {
      try {
        const listings = await Promise.all(
          STORAGE_DIRECTORIES.map((directory) => fileStorage.listFiles(directory)),
        );
        set({ usedBytes: listings.flat().reduce((sum, file) => sum + file.sizeBytes, 0) });
      } catch (error) {
        console.warn('Storage listing failed', error);
      }
    },
  }));
}
