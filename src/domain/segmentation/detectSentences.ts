import { classifyBuckets } from './silenceThreshold';
import type { DetectionSettings, Sentence, TimeRange, Waveform } from './types';

const MINIMUM_SPEECH_MS = 300;
/** Five minutes of audio: a few milliseconds of work on a phone. */
const BUCKETS_PER_SLICE = 15_000;
const SEGMENTS_PER_SLICE = 10_000;

/** Returns the stretches of speech that silent runs of at least `minPauseMs` separate. */
async function findSpeechSegments(
  waveform: Waveform,
  durationMs: number,
  { sensitivity, minPauseMs }: DetectionSettings,
  yieldControl: () => Promise<void>,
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

/** Joins each segment shorter than `MINIMUM_SPEECH_MS` to the neighbor across the shorter gap. */
function mergeShortSegments(segments: TimeRange[]): TimeRange[] {
  const mergedSegments: TimeRange[] = [];
  let carriedStartMs: number | null = null;

  segments.forEach((segment, index) => {
    const startMs = carriedStartMs ?? segment.startMs;
    const previous = mergedSegments.at(-1);
    const next = segments.at(index + 1);
    const gapBeforeMs = previous ? startMs - previous.endMs : Infinity;
    const gapAfterMs = next ? next.startMs - segment.endMs : Infinity;
    const isShort = segment.endMs - startMs < MINIMUM_SPEECH_MS;

    carriedStartMs = null;
    if (isShort && gapAfterMs < gapBeforeMs) carriedStartMs = startMs;
    else if (isShort && previous) previous.endMs = segment.endMs;
    else mergedSegments.push({ startMs, endMs: segment.endMs });
  });
  return mergedSegments;
}

/** Extends `segments` to the midpoints of their gaps, so that they partition `0..durationMs`. */
function partitionTrack(segments: TimeRange[], durationMs: number): Sentence[] {
  let startMs = 0;
  return segments.map((segment, index) => {
    const next = segments.at(index + 1);
    const endMs = next ? Math.round((segment.endMs + next.startMs) / 2) : durationMs;
    const sentence = { startMs, endMs, text: null };
    startMs = endMs;
    return sentence;
  });
}

/**
 * Splits a track at its pauses. The sentences partition `0..durationMs`; a track without speech has
 * none. `yieldControl` is awaited between slices of work, and its rejection cancels the detection.
 */
export async function detectSentences(
  waveform: Waveform,
  durationMs: number,
  settings: DetectionSettings,
  yieldControl: () => Promise<void>,
): Promise<Sentence[]> {
  const segments = await findSpeechSegments(waveform, durationMs, settings, yieldControl);
  if (segments.length > SEGMENTS_PER_SLICE) await yieldControl();
  return partitionTrack(mergeShortSegments(segments), durationMs);
}
