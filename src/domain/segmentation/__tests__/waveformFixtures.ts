import { convertDbfsToLevel } from '../levelScale';

const BUCKET_MS = 20;

const createSpan = (durationMs, dbfs) =>
  Array(durationMs / BUCKET_MS).fill(Math.round(convertDbfsToLevel(dbfs)));
export const createSpeech = (durationMs, dbfs = -20) => createSpan(durationMs, dbfs);
export const createPause = (durationMs, dbfs = -60) => createSpan(durationMs, dbfs);
export const createDigitalSilence = (durationMs) => createSpan(durationMs, -96);

export function createWaveform(spans) {
  return { bucketMs: BUCKET_MS, peaks: Uint8Array.from(spans.flat()) };
}

export function repeatSpans(count, spans) {
  return Array(count).fill(spans).flat();
}
