import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExternalFile } from '../../services/fileStorage/FileStorage';
import type { SubtitleFileError } from './readSubtitleFile';

export type RejectionReason =
  | 'notMedia'
  | 'unsupportedSubtitles'
  | 'empty'
  | 'undecodable'
  | 'noAudioTrack'
  | 'tooLong'
  | 'outOfSpace'
  | 'sourceUnavailable'
  | 'saveFailed';

export type EntryProgress =
  | { status: 'waiting' }
  | { status: 'copying'; copiedBytes: number }
  | { status: 'imported'; itemId: string }
  | { status: 'duplicate' }
  /** `describeRejection` gives the text. */
  | { status: 'rejected'; reason: RejectionReason }
  | { status: 'cancelled' }
  | { status: 'subtitleOffered'; itemId: string }
  /** The learner can pick an item for it. */
  | { status: 'subtitleUnmatched' }
  | { status: 'subtitleAttached'; itemId: string }
  /** `describeSubtitleError` gives the text. */
  | { status: 'subtitleMalformed'; error: SubtitleFileError };

export interface SourceFile extends ExternalFile {
  /** False for a cloud file that must be downloaded before it is read. */
  isDownloaded?: boolean;
}

/** One row of the Import sheet. */
export type ImportEntry = { id: string; file: SourceFile } & EntryProgress;

export interface EntryListState {
  entryIds: readonly string[];
  /**
   * The map changes in place, because a copy per progress event would be quadratic. Its entries are
   * immutable: select `entries.get(entryId)`, never the map.
   */
  entries: ReadonlyMap<string, ImportEntry>;
  statusCounts: Readonly<Record<ImportEntry['status'], number>>;
}

export interface EntryList {
  store: StoreApi<EntryListState>;
  /** Returns the new entries, which are `waiting`. */
  addEntries(files: SourceFile[]): ImportEntry[];
  /** Does nothing for an entry that was cleared. */
  updateEntry(entryId: string, progress: EntryProgress): void;
  getEntry(entryId: string): ImportEntry | undefined;
  /** Returns the removed entries. */
  clearEntries(): ImportEntry[];
}

const ZERO_COUNTS: EntryListState['statusCounts'] = {
  waiting: 0,
  copying: 0,
  imported: 0,
  duplicate: 0,
  rejected: 0,
  cancelled: 0,
  subtitleOffered: 0,
  subtitleUnmatched: 0,
  subtitleAttached: 0,
  subtitleMalformed: 0,
};

export function createEntryList(): EntryList {
  const entries = new Map<string, ImportEntry>();
  const store = createStore<EntryListState>(() => ({
    entryIds: [],
    entries,
    statusCounts: ZERO_COUNTS,
  }));
  let entryCount = 0;

  return {
    store,
    addEntries(files) {
      const addedEntries = files.map((file): ImportEntry => ({
        id: `entry-${++entryCount}`,
        file,
        status: 'waiting',
      }));
      addedEntries.forEach((entry) => entries.set(entry.id, entry));
      store.setState(({ statusCounts }) => ({
        entryIds: [...entries.keys()],
        statusCounts: { ...statusCounts, waiting: statusCounts.waiting + files.length },
      }));
      return addedEntries;
    },
    updateEntry(entryId, progress) {
      const entry = entries.get(entryId);
      if (!entry) return;
      entries.set(entryId, { id: entryId, file: entry.file, ...progress });
      const statusCounts = { ...store.getState().statusCounts };
      statusCounts[entry.status] -= 1;
      statusCounts[progress.status] += 1;
      store.setState({ statusCounts });
    },
    getEntry: (entryId) => entries.get(entryId),
    clearEntries() {
      const removedEntries = [...entries.values()];
      entries.clear();
      store.setState({ entryIds: [], statusCounts: ZERO_COUNTS });
      return removedEntries;
    },
  };
}
