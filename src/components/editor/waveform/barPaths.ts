import type { TimeRange, Waveform } from '../../../domain/segmentation/types';
import { computeBarLevels, computeBarPeaks } from '../../../domain/waveform/barLevels';
import { convertTimeToX, type Projection } from './projection';

export const BAR_WIDTH = 2.6;
const BAR_PITCH = 4.5;
/** Leaves room above the bars for the sentence numbers. */
const TOP_INSET = 24;
const BOTTOM_INSET = 8;
const REFERENCE_SAMPLE_COUNT = 4000;
const REFERENCE_FRACTION = 0.98;

interface BarStyle {
  height: number;
  /** The peak that is drawn at full height. */
  referencePeak: number;
  highlightedRange: TimeRange | null;
}

interface BarPaths {
  plainPath: string;
  highlightedPath: string;
}

/** One reference for the whole track, so that a bar keeps its height during a pan. */
export function computeReferencePeak({ peaks }: Waveform): number {
  const sampleCount = Math.min(peaks.length, REFERENCE_SAMPLE_COUNT);
  const samples = Uint8Array.from(
    { length: sampleCount },
    (_, index) => peaks[Math.floor((index / sampleCount) * peaks.length)],
  );
  return samples.sort()[Math.floor(sampleCount * REFERENCE_FRACTION)] ?? 0;
}

/** Builds SVG paths of the visible bars. Bars lie on a grid of time, so they slide in a pan. */
export function buildBarPaths(
  waveform: Waveform,
  projection: Projection,
  { height, referencePeak, highlightedRange }: BarStyle,
): BarPaths {
  'worklet';
  const barMs = (projection.spanMs / projection.width) * BAR_PITCH;
  const trackEndMs = waveform.peaks.length * waveform.bucketMs;
  const startMs = Math.max(0, Math.floor(projection.startMs / barMs) * barMs);
  const endMs = Math.min(trackEndMs, projection.startMs + projection.spanMs + barMs);
  const barCount = Math.max(0, Math.floor((endMs - startMs) / barMs));
  const barPeaks = computeBarPeaks(
    waveform,
    { startMs, endMs: startMs + barCount * barMs },
    barCount,
  );

  const maximumLength = height - TOP_INSET - BOTTOM_INSET;
  const paths = { plainPath: '', highlightedPath: '' };
  computeBarLevels(barPeaks, referencePeak).forEach((level, barIndex) => {
    const timeMs = startMs + (barIndex + 0.5) * barMs;
    const x = convertTimeToX(projection, timeMs);
    const length = Math.max(0.1, level * maximumLength - BAR_WIDTH);
    const y = TOP_INSET + (maximumLength - length) / 2;
    const command = `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
    const isHighlighted =
      highlightedRange !== null &&
      timeMs >= highlightedRange.startMs &&
      timeMs < highlightedRange.endMs;
    if (isHighlighted) paths.highlightedPath += command;
    else paths.plainPath += command;
  });
  return paths;
}
