import { clamp } from '../../../utils/clamp';

export const DEFAULT_SPAN_MS = 10_000;
const MIN_SPAN_MS = 2000;
/** Bounds the work of one frame, whatever the length of the track. */
const MAX_SPAN_MS = 60_000;
/** The share of the view that can lie past an end of the track, so that an end can be dragged. */
const END_MARGIN_FRACTION = 0.05;

/** Maps the visible window, `spanMs` from `startMs`, to `width` points. */
export interface Projection {
  startMs: number;
  spanMs: number;
  width: number;
}

export function convertTimeToX(projection: Projection, timeMs: number): number {
  'worklet';
  return ((timeMs - projection.startMs) / projection.spanMs) * projection.width;
}

export function convertXToTime(projection: Projection, x: number): number {
  'worklet';
  return Math.round(projection.startMs + (x / projection.width) * projection.spanMs);
}

export function clampSpan(spanMs: number, durationMs: number): number {
  'worklet';
  const wholeTrackSpanMs = durationMs / (1 - 2 * END_MARGIN_FRACTION);
  return clamp(spanMs, MIN_SPAN_MS, clamp(wholeTrackSpanMs, MIN_SPAN_MS, MAX_SPAN_MS));
}

/** Returns the least and greatest `startMs` of a window of `spanMs`. */
export function getStartLimits(spanMs: number, durationMs: number): [number, number] {
  'worklet';
  const marginMs = spanMs * END_MARGIN_FRACTION;
  return [-marginMs, Math.max(-marginMs, durationMs + marginMs - spanMs)];
}

export function clampStart(startMs: number, spanMs: number, durationMs: number): number {
  'worklet';
  const [minimumMs, maximumMs] = getStartLimits(spanMs, durationMs);
  return clamp(startMs, minimumMs, maximumMs);
}
