import type { TimeRange, Waveform } from '../segmentation/types';

const PEAK_STEPS_PER_DB = 255 / 96;
/** Quieter audio is not scaled up to full height, so that room noise stays flat. */
const MIN_REFERENCE_PEAK = 255 - 54 * PEAK_STEPS_PER_DB;
/** A bar's height halves for this drop in level. */
const HALF_HEIGHT_DB = 8;
/** Bounds the work per bar, so that drawing costs the same on any track length. */
const MAX_SAMPLES_PER_BAR = 64;

/** Returns one peak for each of `barCount` equal bars: halfway between its mean and maximum. */
export function computeBarPeaks(waveform: Waveform, range: TimeRange, barCount: number): number[] {
  'worklet';
  const firstBucket = range.startMs / waveform.bucketMs;
  const bucketsPerBar = (range.endMs - range.startMs) / waveform.bucketMs / barCount;
  const sampleCount = Math.min(MAX_SAMPLES_PER_BAR, Math.max(1, Math.round(bucketsPerBar)));

  return Array.from({ length: barCount }, (_, barIndex) => {
    let sum = 0;
    let maximum = 0;
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      const offset = (barIndex + (sampleIndex + 0.5) / sampleCount) * bucketsPerBar;
      const peak = waveform.peaks[Math.floor(firstBucket + offset)] ?? 0;
      sum += peak;
      maximum = Math.max(maximum, peak);
    }
    return (maximum + sum / sampleCount) / 2;
  });
}

/** Converts bar peaks to heights in 0..1, where `referencePeak` has full height. */
export function computeBarLevels(
  barPeaks: number[],
  referencePeak: number = Math.max(...barPeaks),
): number[] {
  'worklet';
  const fullHeightPeak = Math.max(referencePeak, MIN_REFERENCE_PEAK);
  return barPeaks.map((peak) =>
    Math.min(1, 2 ** ((peak - fullHeightPeak) / PEAK_STEPS_PER_DB / HALF_HEIGHT_DB)),
  );
}
