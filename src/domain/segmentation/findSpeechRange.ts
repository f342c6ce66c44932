import { classifyBuckets } from './silenceThreshold';
import type { TimeRange, Waveform } from './types';

/** The search works inward from each end in steps of this size, so a long range stays cheap. */
const BUCKETS_PER_STEP = 500;

/**
 * Returns the part of `range` from its first speech to its last, by the threshold that
 * `detectSentences` uses, or null when `range` holds no speech.
 */
export function findSpeechRange(
  waveform: Waveform,
  range: TimeRange,
  sensitivity: number,
): TimeRange | null {
  const { bucketMs, peaks } = waveform;
  const startIndex = Math.max(0, Math.floor(range.startMs / bucketMs));
  const endIndex = Math.min(peaks.length, Math.ceil(range.endMs / bucketMs));

  const findFirstSpeechIndex = (): number | null => {
    for (let stepStart = startIndex; stepStart < endIndex; stepStart += BUCKETS_PER_STEP) {
      const stepEnd = Math.min(endIndex, stepStart + BUCKETS_PER_STEP);
      const offset = classifyBuckets(waveform, stepStart, stepEnd, sensitivity).indexOf(1);
      if (offset >= 0) return stepStart + offset;
    }
    return null;
  };
  const findLastSpeechIndex = (firstIndex: number): number => {
    for (let stepEnd = endIndex; stepEnd > firstIndex; stepEnd -= BUCKETS_PER_STEP) {
      const stepStart = Math.max(firstIndex, stepEnd - BUCKETS_PER_STEP);
      const offset = classifyBuckets(waveform, stepStart, stepEnd, sensitivity).lastIndexOf(1);
      if (offset >= 0) return stepStart + offset;
    }
    return firstIndex;
  };

  const firstIndex = findFirstSpeechIndex();
  if (firstIndex === null) return null;
  return {
    startMs: Math.max(range.startMs, firstIndex * bucketMs),
    endMs: Math.min(range.endMs, (findLastSpeechIndex(firstIndex) + 1) * bucketMs),
  };
}
