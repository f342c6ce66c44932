import { createTestWaveform } from '../../../test-utils/FakeFileSystem';
import { findOwningIndex, getTimeKeyMs } from '../timeKeys';

test("a sentence's key is the middle of its speech, not of its silence", () => {
  const track = {
    durationMs: 10_000,
    sentences: [{ startMs: 0, endMs: 10_000, text: null }],
    waveform: createTestWaveform(10_000, [{ startMs: 1000, endMs: 5000 }]),
    sensitivity: 50,
  };

  expect(getTimeKeyMs(track, 0)).toBe(3000);
});

test.each([
  [0, 0],
  [1999, 0],
  [2000, 1],
  [3900, 1],
  [4100, 2],
  [9000, 2],
])('the time %s ms belongs to sentence index %s', (timeMs, expectedIndex) => {
  const sentences = [
    { startMs: 1000, endMs: 2000 },
    { startMs: 2000, endMs: 3000 },
    { startMs: 5000, endMs: 6000 },
  ];

  expect(findOwningIndex(sentences, timeMs)).toBe(expectedIndex);
});
