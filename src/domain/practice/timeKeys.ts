import type { Track } from '../playback/state';
import { findSentenceIndex } from '../segmentation/sentenceSearch';
import type { TimeRange } from '../segmentation/types';
import { getSpeechRange } from './speechTiming';

/** Returns the media time that stands for a sentence: the middle of its speech. */
export function getTimeKeyMs(track: Track, sentenceIndex: number): number {
  const { startMs, endMs } = getSpeechRange(track, track.sentences[sentenceIndex]);
  return Math.floor((startMs + endMs) / 2);
}

/** Returns the sentence that contains `timeMs`, else the nearest one; -1 without sentences. */
export function findOwningIndex(sentences: readonly TimeRange[], timeMs: number): number {
  const index = findSentenceIndex(sentences, timeMs);
  if (index <= 0) return index;
  const distanceToPreviousMs = timeMs - sentences[index - 1].endMs;
  return distanceToPreviousMs < sentences[index].startMs - timeMs ? index - 1 : index;
}

/** Returns the ascending, distinct indices of the sentences that own one of `timesMs`. */
export function findOwningIndices(
  sentences: readonly TimeRange[],
  timesMs: readonly number[],
): number[] {
  const indices = new Set(timesMs.map((timeMs) => findOwningIndex(sentences, timeMs)));
  return [...indices].filter((index) => index >= 0).sort((left, right) => left - right);
}
