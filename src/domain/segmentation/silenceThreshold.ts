import { DIGITAL_SILENCE_LEVEL, LevelHistogram } from './LevelHistogram';
import { convertDbfsToLevel, LEVELS_PER_DB, MAXIMUM_LEVEL } from './levelScale';
import type { Waveform } from './types';

const WINDOW_MS = 20_000;
const UPDATE_INTERVAL_MS = 200;
const MINIMUM_RANGE = 10 * LEVELS_PER_DB;
const MAXIMUM_RANGE = 40 * LEVELS_PER_DB;
/** A level that is this loud and this steady is a signal, such as a tone, and not a noise floor. */
const STEADY_SIGNAL_LEVEL = convertDbfsToLevel(-30);
const STEADY_SIGNAL_RANGE = 2 * LEVELS_PER_DB;

function computeThreshold(histogram: LevelHistogram, sensitivity: number): number {
  if (histogram.audibleCount === 0) return MAXIMUM_LEVEL;

  const measuredNoiseFloor = histogram.findNoiseFloor();
  const measuredPeak = histogram.findPeak();
  const isSteadySignal =
    measuredNoiseFloor > STEADY_SIGNAL_LEVEL &&
    measuredPeak - measuredNoiseFloor < STEADY_SIGNAL_RANGE;
  const backgroundLevel = isSteadySignal ? DIGITAL_SILENCE_LEVEL : measuredNoiseFloor;
  const peak = Math.max(measuredPeak, backgroundLevel + MINIMUM_RANGE);
  const noiseFloor = Math.max(backgroundLevel, peak - MAXIMUM_RANGE);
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
  const histogram = new LevelHistogram(peaks, Math.max(0, firstBlockStart - marginLength));

  for (let blockStart = firstBlockStart; blockStart < endIndex; blockStart += blockLength) {
    histogram.slideWindow(
      Math.max(0, blockStart - marginLength),
      Math.min(peaks.length, blockStart + blockLength + marginLength),
    );
    const threshold = computeThreshold(histogram, sensitivity);
    const blockEnd = Math.min(endIndex, blockStart + blockLength);
    for (let index = Math.max(startIndex, blockStart); index < blockEnd; index++) {
      if (peaks[index] > threshold) speechFlags[index - startIndex] = 1;
    }
  }
  return speechFlags;
}
