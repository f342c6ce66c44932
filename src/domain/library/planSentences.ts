import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { Sentence, Waveform } from '../segmentation/types';
import type { ItemChanges, Library, LibraryChange, MediaItem } from './types';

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
    contents: [{ itemId, sentences }],
  };
}

/** Whether replacing the item's sentences would lose something that detection cannot restore. */
export function hasAuthoredSentences(item: MediaItem): boolean {
  return item.segSource !== 'auto' && item.sentenceCount > 0;
}

interface AnalysisResult {
  waveform: Waveform;
  sentences: Sentence[];
  durationMs: number;
}

/** An item with subtitles or manual edits keeps them, so its duration can only grow. */
export function planAnalysisResult(
  library: Library,
  itemId: string,
  { waveform, sentences, durationMs }: AnalysisResult,
): LibraryChange | null {
  const item = library.items[itemId];
  if (!item) return null;
  if (hasAuthoredSentences(item)) {
    const longerDurationMs = Math.max(durationMs, item.durationMs ?? 0);
    return {
      items: [{ ...item, hasWaveform: true, durationMs: longerDurationMs }],
      contents: [{ itemId, waveform }],
    };
  }
  return {
    ...planSentenceReplacement(library, itemId, sentences, {
      segSource: 'auto',
      hasWaveform: true,
      durationMs,
    }),
    contents: [{ itemId, sentences, waveform }],
  };
}

/**
 * Subtitles can be attached to a cloud file before its duration is known. When none of them lies
 * within `durationMs`, the item is unsegmented again.
 */
export function planSentenceClamp(
  library: Library,
  itemId: string,
  sentences: Sentence[],
  durationMs: number,
): LibraryChange | null {
  const clampedSentences = sentences
    .filter((sentence) => sentence.startMs < durationMs)
    .map((sentence) => ({ ...sentence, endMs: Math.min(sentence.endMs, durationMs) }));
  const itemChanges: ItemChanges =
    clampedSentences.length > 0 ? {} : { segStatus: 'none', segSource: 'auto' };
  return planSentenceReplacement(library, itemId, clampedSentences, itemChanges);
}
