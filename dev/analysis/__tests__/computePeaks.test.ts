import { computePeaks } from '../computePeaks';

const createSamples = (frameCount, value) => new Float32Array(frameCount).fill(value);

test.each([
  ['full scale', 1, 255],
  ['-48 dBFS', 10 ** (-48.1 / 20), 127],
  ['digital silence', 0, 0],
  ['a level above full scale', 2, 255],
])('maps %s to its byte', (_, sample, expectedLevel) => {
  expect([...computePeaks([createSamples(160, sample)], 8000).peaks]).toEqual([expectedLevel]);
});

test('out-of-phase stereo is as loud as one of its channels', () => {
  const left = createSamples(160, 0.5);

  expect(computePeaks([left, createSamples(160, -0.5)], 8000)).toEqual(computePeaks([left], 8000));
});

test('buckets do not drift at a sample rate that 50 does not divide', () => {
  expect(computePeaks([createSamples(11_025 * 60, 0)], 11_025).peaks).toHaveLength(3000);
});

test('a partial last bucket is averaged over its own frames', () => {
  expect([...computePeaks([createSamples(161, 1)], 8000).peaks]).toEqual([255, 255]);
});
