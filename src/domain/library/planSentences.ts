import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { Sentence, Waveform } from '../segmentation/types';
import type { ItemChanges, Library, LibraryChange } from './types';

/** Replaces an item's sentences and the fields that derive from them. Null for a deleted item. */
export function planSentenceReplacement(
  library: Library,
  itemId: string,
  sentences: Sentence[],
  itemChanges: ItemChanges,
): LibraryChange | null {
  const item = library.items[itemId];
  if (!item) return null;
  const lastSentenceIndex = Math.max(0, findSentenceIndex(sentences, item.lastPositionMs));
  return {
    items: [
      {
        ...item,
        segStatus: 'ready',
        lastSentenceIndex,
        ...itemChanges,
        sentenceCount: sentences.length,
      },
    ],
    content: { itemId, sentences },
  };
}

interface AnalysisResult {
  waveform: Waveform;
  sentences: Sentence[];
  durationMs: number;
}

/** An item that already has sentences keeps them and gains only the waveform. */
export function planAnalysisResult(
  library: Library,
  itemId: string,
  { waveform, sentences, durationMs }: AnalysisResult,
): LibraryChange | null {
  const item = library.items[itemId];
  if (!item) return null;
  if (item.segStatus === 'ready') {
    return { items: [{ ...item, hasWaveform: true }], content: { itemId, waveform } };
  }
  return {
    ...planSentenceReplacement(library, itemId, sentences, {
      segSource: 'auto',
      hasWaveform: true,
      durationMs,
    }),
    content: { itemId, sentences, waveform },
  };
}
