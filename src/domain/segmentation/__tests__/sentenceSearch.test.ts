import { findSentenceIndex } from '../sentenceSearch';

const SENTENCES = [
  { startMs: 100, endMs: 1000 },
  { startMs: 1000, endMs: 2000 },
  { startMs: 3000, endMs: 4000 },
];

test.each([
  ['before the first sentence', 0, 0],
  ['on a shared boundary', 1000, 1],
  ['in a gap', 2500, 2],
  ['past the end', 9000, 2],
])('a time %s (%d ms) has index %d', (_description, timeMs, expectedIndex) => {
  expect(findSentenceIndex(SENTENCES, timeMs)).toBe(expectedIndex);
});

test('without sentences the index is -1', () => {
  expect(findSentenceIndex([], 0)).toBe(-1);
});
