import { convertDbfsToLevel, LEVELS_PER_DB, MAXIMUM_LEVEL } from './levelScale';
import type { Waveform } from './types';

const WINDOW_MS = 20_000;
const UPDATE_INTERVAL_MS = 200;
const NOISE_FLOOR_FRACTION = 0.1;
const PEAK_FRACTION = 0.7;
const MINIMUM_RANGE = 10 * LEVELS_PER_DB;
const MAXIMUM_RANGE = 40 * LEVELS_PER_DB;
/** This level and those below it are digital silence, which says nothing about the noise floor. */
const DIGITAL_SILENCE_LEVEL = Math.round(convertDbfsToLevel(-90));

/** Returns the silence threshold for a window of `bucketCount` levels counted in `histogram`. */
function computeThreshold(histogram: Int32Array, bucketCount: number, sensitivity: number): number {
  let level = 0;
  let audibleCount = bucketCount;
  while (level <= DIGITAL_SILENCE_LEVEL) audibleCount -= histogram[level++];
  if (audibleCount === 0) return MAXIMUM_LEVEL;

  let cumulativeCount = 0;
  const noiseFloorRank = audibleCount * NOISE_FLOOR_FRACTION;
  while (cumulativeCount < noiseFloorRank) cumulativeCount += histogram[level++];
  const measuredNoiseFloor = level - 1;
  const peakRank = audibleCount * PEAK_FRACTION;
  while (cumulativeCount < peakRank) cumulativeCount += histogram[level++];

  const peak = Math.max(level - 1, measuredNoiseFloor + MINIMUM_RANGE);
  const noiseFloor = Math.max(measuredNoiseFloor, peak - MAXIMUM_RANGE);
  return noiseFloor + (1 - sensitivity / 100) * (peak - noiseFloor);
}

/**
 * Returns 1 for each bucket in `startIndex..endIndex` (exclusive) that is above the silence
 * threshold, and 0 for the others. A bucket's result does not depend on the range requested, and
 * only the range and half a window on each side are read.
 */
export function classifyBuckets(
  { peaks, bucketMs }: Waveform,
  startIndex: number,
  endIndex: number,
  sensitivity: number,
): Uint8Array {
  const blockLength = Math.ceil(UPDATE_INTERVAL_MS / bucketMs);
  const marginLength = Math.round((WINDOW_MS - UPDATE_INTERVAL_MS) / 2 / bucketMs);
  const firstBlockStart = startIndex - (startIndex % blockLength);
  const speechFlags = new Uint8Array(endIndex - startIndex);
  const histogram = new Int32Array(MAXIMUM_LEVEL + 1);
  let windowStart = Math.max(0, firstBlockStart - marginLength);
  let windowEnd = windowStart;

  for (let blockStart = firstBlockStart; blockStart < endIndex; blockStart += blockLength) {
    const nextWindowEnd = Math.min(peaks.length, blockStart + blockLength + marginLength);
    while (windowEnd < nextWindowEnd) histogram[peaks[windowEnd++]]++;
    while (windowStart < blockStart - marginLength) histogram[peaks[windowStart++]]--;

    const threshold = computeThreshold(histogram, windowEnd - windowStart, sensitivity);
    const blockEnd = Math.min(endIndex, blockStart + blockLength);
    for (let index = Math.max(startIndex, blockStart); index < blockEnd; index++) {
      if (peaks[index] > threshold) speechFlags[index - startIndex] = 1;
    }
  }
  return speechFlags;
}
