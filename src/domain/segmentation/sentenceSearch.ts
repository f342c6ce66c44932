import type { TimeRange } from './types';

/**
 * Returns the index of the sentence that contains `timeMs`. In a gap it is the next sentence, and
 * past the end the last one. Returns -1 when `sentences` is empty.
 */
export function findSentenceIndex(sentences: readonly TimeRange[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = sentences.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sentences[middleIndex].endMs <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return highIndex;
}
