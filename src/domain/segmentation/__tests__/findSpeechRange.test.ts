import { findSpeechRange } from '../findSpeechRange';
import { createPause, createSpeech, createWaveform, repeatSpans } from './waveformFixtures';

const lesson = createWaveform([
  createPause(3000),
  createSpeech(1000),
  createPause(400),
  createSpeech(1000),
  createPause(3000),
  createSpeech(2000),
]);

test('returns the range from the first speech to the last', () => {
  expect(findSpeechRange(lesson, { startMs: 0, endMs: 6900 }, 50)).toEqual({
    startMs: 3000,
    endMs: 5400,
  });
});

test('stays inside a range that begins and ends within speech', () => {
  const range = { startMs: 3510, endMs: 4990 };

  expect(findSpeechRange(lesson, range, 50)).toEqual(range);
});

test('returns null for a range without speech', () => {
  expect(findSpeechRange(lesson, { startMs: 5400, endMs: 8400 }, 50)).toBeNull();
});

test('returns null for a range past the waveform', () => {
  expect(findSpeechRange(lesson, { startMs: 20_000, endMs: 30_000 }, 50)).toBeNull();
});

test('finds speech that is far from both ends of the range', () => {
  const waveform = createWaveform([createPause(45_000), createSpeech(1000), createPause(45_000)]);

  expect(findSpeechRange(waveform, { startMs: 0, endMs: 91_000 }, 50)).toEqual({
    startMs: 45_000,
    endMs: 46_000,
  });
});

test('reads only the levels near the ends of a one-hour range', () => {
  const { bucketMs, peaks } = createWaveform(
    repeatSpans(1200, [createSpeech(2000), createPause(1000)]),
  );
  const readIndices = new Set();
  const observedPeaks = new Proxy(peaks, {
    get: (target, key) => {
      readIndices.add(key);
      return target[key];
    },
  });

  findSpeechRange({ bucketMs, peaks: observedPeaks }, { startMs: 0, endMs: 3_600_000 }, 50);

  expect(readIndices.size * bucketMs).toBeLessThan(60_000);
});
