import { computeBarLevels, computeBarPeaks } from '../barLevels';

test('each bar summarizes the buckets of its own part of the range', () => {
  const waveform = { bucketMs: 20, peaks: Uint8Array.of(9, 9, 200, 200, 40, 40) };

  expect(computeBarPeaks(waveform, { startMs: 40, endMs: 120 }, 2)).toEqual([200, 40]);
});

test('a range past the end of the waveform is silent', () => {
  const waveform = { bucketMs: 20, peaks: Uint8Array.of(200) };

  expect(computeBarPeaks(waveform, { startMs: 20, endMs: 60 }, 2)).toEqual([0, 0]);
});

test('the loudest bar of quiet speech has full height', () => {
  expect(computeBarLevels([60, 130])[1]).toBe(1);
});

test('room noise alone stays flat', () => {
  expect(Math.max(...computeBarLevels([30, 35]))).toBeLessThan(0.1);
});
