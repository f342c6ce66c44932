import { findNextBoundary, findSnapBoundary } from '../boundaries';

const SENTENCES = [
  { startMs: 500, endMs: 2000 },
  { startMs: 2000, endMs: 4000 },
  { startMs: 4200, endMs: 6000 },
];

describe('findSnapBoundary', () => {
  test.each([1850, 2150])('snaps from %i ms, exactly 150 ms away', (timeMs) => {
    expect(findSnapBoundary(SENTENCES, timeMs)).toBe(2000);
  });

  test.each([1849, 2151])('does not snap from %i ms, 151 ms away', (timeMs) => {
    expect(findSnapBoundary(SENTENCES, timeMs)).toBeNull();
  });

  test.each([
    [4090, 4000],
    [4110, 4200],
  ])('snaps from %i ms in a gap to its nearer edge', (timeMs, expectedMs) => {
    expect(findSnapBoundary(SENTENCES, timeMs)).toBe(expectedMs);
  });

  test('finds nothing on a track without sentences', () => {
    expect(findSnapBoundary([], 0)).toBeNull();
  });
});

describe('findNextBoundary', () => {
  function listVisitedBoundaries(startMs, direction) {
    const boundaryMs = findNextBoundary(SENTENCES, startMs, direction);
    return boundaryMs === null ? [] : [boundaryMs, ...listVisitedBoundaries(boundaryMs, direction)];
  }

  test('visits each boundary once going forward', () => {
    expect(listVisitedBoundaries(0, 1)).toEqual([500, 2000, 4000, 4200, 6000]);
  });

  test('visits each boundary once going backward', () => {
    expect(listVisitedBoundaries(7000, -1)).toEqual([6000, 4200, 4000, 2000, 500]);
  });
});
