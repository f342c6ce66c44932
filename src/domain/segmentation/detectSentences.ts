import { classifyBuckets } from './silenceThreshold';
import type { DetectionSettings, Sentence, TimeRange, Waveform } from './types';

const MINIMUM_SPEECH_MS = 300;
/** Each slice is about 10 ms of work without a JIT. */
const BUCKETS_PER_SLICE = 12_000;
const SEGMENTS_PER_SLICE = 4000;

type YieldControl = () => Promise<void>;

async function forEachSegment(
  segments: TimeRange[],
  yieldControl: YieldControl,
  visitSegment: (segment: TimeRange, next: TimeRange | undefined) => void,
): Promise<void> {
  for (let index = 0; index < segments.length; index++) {
    if (index % SEGMENTS_PER_SLICE === 0 && segments.length > SEGMENTS_PER_SLICE) {
      await yieldControl();
    }
    visitSegment(segments[index], segments[index + 1]);
  }
}

/** Returns the stretches of speech that silent runs of at least `minPauseMs` separate. */
async function findSpeechSegments(
  waveform: Waveform,
  durationMs: number,
  { sensitivity, minPauseMs }: DetectionSettings,
  yieldControl: YieldControl,
): Promise<TimeRange[]> {
  const { bucketMs } = waveform;
  const bucketCount = Math.min(waveform.peaks.length, Math.ceil(durationMs / bucketMs));
  const segments: TimeRange[] = [];
  let segment: TimeRange | null = null;

  for (let sliceStart = 0; sliceStart < bucketCount; sliceStart += BUCKETS_PER_SLICE) {
    if (sliceStart > 0) await yieldControl();
    const sliceEnd = Math.min(bucketCount, sliceStart + BUCKETS_PER_SLICE);
    const speechFlags = classifyBuckets(waveform, sliceStart, sliceEnd, sensitivity);
    for (let index = sliceStart; index < sliceEnd; index++) {
      if (speechFlags[index - sliceStart] === 0) continue;
      const startMs = index * bucketMs;
      if (segment === null || startMs - segment.endMs >= minPauseMs) {
        segment = { startMs, endMs: startMs };
        segments.push(segment);
      }
      segment.endMs = startMs + bucketMs;
    }
  }
  return segments;
}

/**
 * Joins each segment shorter than `MINIMUM_SPEECH_MS` to the neighbor across the shorter gap. The
 * gap between two joined segments does not count as speech, so two clicks make no sentence.
 */
async function mergeShortSegments(
  segments: TimeRange[],
  yieldControl: YieldControl,
): Promise<TimeRange[]> {
  const mergedSegments: TimeRange[] = [];
  let carriedStartMs: number | null = null;
  let speechMs = 0;

  await forEachSegment(segments, yieldControl, (segment, next) => {
    const startMs = carriedStartMs ?? segment.startMs;
    const previous = mergedSegments.at(-1);
    const gapBeforeMs = previous ? startMs - previous.endMs : Infinity;
    const gapAfterMs = next ? next.startMs - segment.endMs : Infinity;
    speechMs = (carriedStartMs === null ? 0 : speechMs) + segment.endMs - segment.startMs;
    const isShort = speechMs < MINIMUM_SPEECH_MS;

    carriedStartMs = null;
    if (isShort && gapAfterMs < gapBeforeMs) carriedStartMs = startMs;
    else if (isShort && previous) previous.endMs = segment.endMs;
    else mergedSegments.push({ startMs, endMs: segment.endMs });
  });
  return mergedSegments;
}

/** Extends `segments` to the midpoints of their gaps, so that they partition `0..durationMs`. */
async function partitionTrack(
  segments: TimeRange[],
  durationMs: number,
  yieldControl: YieldControl,
): Promise<Sentence[]> {
  const sentences: Sentence[] = [];
  let startMs = 0;
  await forEachSegment(segments, yieldControl, (segment, next) => {
    const endMs = next ? Math.round((segment.endMs + next.startMs) / 2) : durationMs;
    sentences.push({ startMs, endMs, text: null });
    startMs = endMs;
  });
  return sentences;
}

/**
 * Splits a track at its pauses. The sentences partition `0..durationMs`; a track without speech has
 * none. `yieldControl` is awaited between slices of work, and its rejection cancels the detection.
 */
export async function detectSentences(
  waveform: Waveform,
  durationMs: number,
  settings: DetectionSettings,
  yieldControl: YieldControl,
): Promise<Sentence[]> {
  const segments = await findSpeechSegments(waveform, durationMs, settings, yieldControl);
  const mergedSegments = await mergeShortSegments(segments, yieldControl);
  return partitionTrack(mergedSegments, durationMs, yieldControl);
}
