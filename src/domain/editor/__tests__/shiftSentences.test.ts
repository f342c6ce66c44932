import { shiftSentences } from '../shiftSentences';

const DURATION_MS = 10_000;
const SENTENCES = [
  { startMs: 1000, endMs: 2000, text: 'Un' },
  { startMs: 3000, endMs: 6000, text: 'Deux' },
];

test('moves every sentence by the offset', () => {
  expect(shiftSentences(SENTENCES, 500, DURATION_MS)).toEqual({
    sentences: [
      { startMs: 1500, endMs: 2500, text: 'Un' },
      { startMs: 3500, endMs: 6500, text: 'Deux' },
    ],
    removedCount: 0,
    trimmedCount: 0,
  });
});

test('counts the sentences that it removes and trims at the start', () => {
  expect(shiftSentences(SENTENCES, -4000, DURATION_MS)).toEqual({
    sentences: [{ startMs: 0, endMs: 2000, text: 'Deux' }],
    removedCount: 1,
    trimmedCount: 1,
  });
});

test('counts the sentences that it removes and trims at the end', () => {
  expect(shiftSentences(SENTENCES, 8500, DURATION_MS)).toEqual({
    sentences: [{ startMs: 9500, endMs: 10_000, text: 'Un' }],
    removedCount: 1,
    trimmedCount: 1,
  });
});

test('removes a sentence of which under 100 ms would remain', () => {
  expect(shiftSentences(SENTENCES, -1901, DURATION_MS).removedCount).toBe(1);
});

test('keeps a cue under 100 ms that stays inside the track', () => {
  const sentences = [{ startMs: 1000, endMs: 1040, text: 'Ah' }];

  expect(shiftSentences(sentences, 100, DURATION_MS).removedCount).toBe(0);
});
