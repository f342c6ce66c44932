import type { PracticeSelection } from '../playback/types';
import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { TimeRange } from '../segmentation/types';

interface SelectionScope {
  sentences: readonly TimeRange[];
  starredIndices: readonly number[];
  selection: PracticeSelection | null;
}

/** Returns the inclusive indices of the sentences that overlap `range`; reversed when none does. */
export function findPassageIndices(
  sentences: readonly TimeRange[],
  range: TimeRange,
): { firstIndex: number; lastIndex: number } {
  if (sentences.length === 0) return { firstIndex: 0, lastIndex: -1 };
  const indexAtStart = findSentenceIndex(sentences, range.startMs);
  const indexAtEnd = findSentenceIndex(sentences, range.endMs - 1);
  return {
    firstIndex: sentences[indexAtStart].endMs > range.startMs ? indexAtStart : indexAtStart + 1,
    lastIndex: sentences[indexAtEnd].startMs < range.endMs ? indexAtEnd : indexAtEnd - 1,
  };
}

/** Returns the nearest selected sentence after or before `fromIndex`. A passage wraps around. */
export function findSelectedIndex(
  { sentences, starredIndices, selection }: SelectionScope,
  fromIndex: number,
  direction: -1 | 1,
): number | null {
  const adjacentIndex = fromIndex + direction;
  if (!selection) return sentences[adjacentIndex] ? adjacentIndex : null;

  if (selection.kind === 'starred') {
    const candidates = starredIndices.filter((index) => Math.sign(index - fromIndex) === direction);
    return candidates[direction > 0 ? 0 : candidates.length - 1] ?? null;
  }

  const { firstIndex, lastIndex } = findPassageIndices(sentences, selection.range);
  if (firstIndex > lastIndex) return null;
  if (adjacentIndex >= firstIndex && adjacentIndex <= lastIndex) return adjacentIndex;
  return direction > 0 ? firstIndex : lastIndex;
}
