import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '../../database/connection';
import { readSentences } from '../../database/sentenceRepository';
import { readWaveform } from '../../database/waveformRepository';
import type { Sentence, Waveform } from '../../domain/segmentation/types';
import type { LibraryStore } from './libraryStore';

/** The three fields always describe the same item. */
interface OpenContent {
  itemId: string | null;
  sentences: Sentence[];
  /** Null until the item has been analyzed. */
  waveform: Waveform | null;
}

interface SegmentationState extends OpenContent {
  /** Makes `itemId` the open item. Of overlapping calls, only the last takes effect. */
  loadItem(itemId: string): Promise<void>;
  /** Reads the stored waveform of any item, open or not. */
  readWaveform(itemId: string): Promise<Waveform | null>;
}

export type SegmentationStore = StoreApi<SegmentationState>;

const NO_CONTENT: OpenContent = { itemId: null, sentences: [], waveform: null };

export function createSegmentationStore(
  connection: Connection,
  library: LibraryStore,
): SegmentationStore {
  let requestedItemId: string | null = null;

  const store = createStore<SegmentationState>((set, get) => ({
    ...NO_CONTENT,
    async loadItem(itemId) {
      requestedItemId = itemId;
      if (get().itemId === itemId) return;
      const content = await connection.runQuery(async (database) => ({
        itemId,
        sentences: await readSentences(database, itemId),
        waveform: await readWaveform(database, itemId),
      }));
      if (requestedItemId === itemId)
        set(itemId in library.getState().items ? content : NO_CONTENT);
    },
    readWaveform: (itemId) => connection.runQuery((database) => readWaveform(database, itemId)),
  }));

  library.getState().addChangeListener(({ contents }) => {
    const content = contents?.find(({ itemId }) => itemId === store.getState().itemId);
    if (content) store.setState(content);
  });
  library.subscribe(({ items }) => {
    const { itemId } = store.getState();
    if (itemId !== null && !(itemId in items)) store.setState(NO_CONTENT);
  });
  return store;
}
