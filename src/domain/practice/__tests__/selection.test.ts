import { findPassageIndices, findSelectedIndex } from '../selection';

const sentences = [
  { startMs: 1000, endMs: 2000 },
  { startMs: 2000, endMs: 3000 },
  { startMs: 5000, endMs: 6000 },
  { startMs: 6000, endMs: 7000 },
];

describe('findPassageIndices', () => {
  test('excludes neighbors that only touch the range', () => {
    const indices = findPassageIndices(sentences, { startMs: 2000, endMs: 6000 });

    expect(indices).toEqual({ firstIndex: 1, lastIndex: 2 });
  });

  test('includes sentences that an edit extended past the range', () => {
    const indices = findPassageIndices(sentences, { startMs: 1500, endMs: 2500 });

    expect(indices).toEqual({ firstIndex: 0, lastIndex: 1 });
  });
});

describe('findSelectedIndex', () => {
  function createPassageScope(startMs, endMs) {
    return {
      sentences,
      starredIndices: [],
      selection: { kind: 'passage', range: { startMs, endMs } },
    };
  }

  test('wraps backward from the first sentence of a passage', () => {
    expect(findSelectedIndex(createPassageScope(2000, 6000), 1, -1)).toBe(2);
  });

  test('returns to the start of a passage from a sentence after it', () => {
    expect(findSelectedIndex(createPassageScope(2000, 6000), 3, 1)).toBe(1);
  });

  test.each([
    [0, 500],
    [3500, 4500],
    [8000, 9000],
  ])('finds nothing in a passage from %s to %s ms, which has no sentence', (startMs, endMs) => {
    expect(findSelectedIndex(createPassageScope(startMs, endMs), 0, 1)).toBeNull();
  });

  test('finds the nearest earlier star', () => {
    const scope = { sentences, starredIndices: [0, 1, 3], selection: { kind: 'starred' } };

    expect(findSelectedIndex(scope, 3, -1)).toBe(1);
  });
});
