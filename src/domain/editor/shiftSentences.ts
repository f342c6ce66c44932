import { clamp } from '../../utils/clamp';
import type { Sentence } from '../segmentation/types';
import { MIN_SENTENCE_MS } from './boundaries';

export interface ShiftResult {
  sentences: Sentence[];
  /** Sentences that would lie outside the track, or keep less than `MIN_SENTENCE_MS` inside it. */
  removedCount: number;
  /** Sentences that remain, cut at an end of the track. */
  trimmedCount: number;
}

/** Moves every sentence by `offsetMs`; a negative offset is earlier. */
export function shiftSentences(
  sentences: Sentence[],
  offsetMs: number,
  durationMs: number,
): ShiftResult {
  const result: ShiftResult = { sentences: [], removedCount: 0, trimmedCount: 0 };
  for (const sentence of sentences) {
    const startMs = clamp(sentence.startMs + offsetMs, 0, durationMs);
    const endMs = clamp(sentence.endMs + offsetMs, 0, durationMs);
    const isTrimmed = endMs - startMs < sentence.endMs - sentence.startMs;
    if (isTrimmed && endMs - startMs < MIN_SENTENCE_MS) {
      result.removedCount++;
      continue;
    }
    if (isTrimmed) result.trimmedCount++;
    result.sentences.push({ startMs, endMs, text: sentence.text });
  }
  return result;
}
