import {
  addBoundary,
  canAddBoundary,
  deleteBoundary,
  moveBoundary,
  setSentenceText,
} from '../sentenceEdits';

const DURATION_MS = 10_000;
const FIRST = { startMs: 500, endMs: 2000, text: 'Bonjour.' };
const SECOND = { startMs: 2000, endMs: 4000, text: 'Ça va ?' };
const THIRD = { startMs: 5000, endMs: 8000, text: 'Très bien.' };
const SENTENCES = [FIRST, SECOND, THIRD];

describe('addBoundary', () => {
  test('splits the sentence and leaves the text on the first part', () => {
    expect(addBoundary(SENTENCES, 3000, DURATION_MS)).toEqual([
      FIRST,
      { startMs: 2000, endMs: 3000, text: 'Ça va ?' },
      { startMs: 3000, endMs: 4000, text: null },
      THIRD,
    ]);
  });

  test.each([2100, 3900])('is allowed at %i ms, where a part is exactly 100 ms', (timeMs) => {
    expect(canAddBoundary(SENTENCES, timeMs, DURATION_MS)).toBe(true);
  });

  test.each([2099, 3901])('is refused at %i ms, where a part is under 100 ms', (timeMs) => {
    expect(addBoundary(SENTENCES, timeMs, DURATION_MS)).toBe(SENTENCES);
  });

  test.each([200, 4500, 9000])('is refused at %i ms, outside every sentence', (timeMs) => {
    expect(addBoundary(SENTENCES, timeMs, DURATION_MS)).toBe(SENTENCES);
  });

  test('splits a track without sentences in two', () => {
    expect(addBoundary([], 3000, DURATION_MS)).toEqual([
      { startMs: 0, endMs: 3000, text: null },
      { startMs: 3000, endMs: DURATION_MS, text: null },
    ]);
  });
});

describe('deleteBoundary', () => {
  test('merges the neighbors and joins their texts', () => {
    expect(deleteBoundary(SENTENCES, 2000)).toEqual([
      { startMs: 500, endMs: 4000, text: 'Bonjour. Ça va ?' },
      THIRD,
    ]);
  });

  test.each([4000, 5000])('merges across a gap from its edge at %i ms', (boundaryMs) => {
    expect(deleteBoundary(SENTENCES, boundaryMs)).toEqual([
      FIRST,
      { startMs: 2000, endMs: 8000, text: 'Ça va ? Très bien.' },
    ]);
  });

  test.each([
    [null, 'Oui.', 'Oui.'],
    ['Oui.', null, 'Oui.'],
    [null, null, null],
    ['今日は、', '晴れです。', '今日は、晴れです。'],
    ['안녕', '하세요', '안녕 하세요'],
  ])('joins %p and %p as %p', (firstText, secondText, expectedText) => {
    const sentences = [
      { ...FIRST, text: firstText },
      { ...SECOND, text: secondText },
    ];

    expect(deleteBoundary(sentences, 2000)[0].text).toBe(expectedText);
  });

  test.each([500, 8000])('keeps the outer edge at %i ms', (boundaryMs) => {
    expect(deleteBoundary(SENTENCES, boundaryMs)).toBe(SENTENCES);
  });

  test('ignores a time that is not a boundary', () => {
    expect(deleteBoundary(SENTENCES, 3000)).toBe(SENTENCES);
  });
});

describe('moveBoundary', () => {
  test('moves both sentences that share the boundary', () => {
    expect(moveBoundary(SENTENCES, 2000, 2400, DURATION_MS)).toEqual([
      { ...FIRST, endMs: 2400 },
      { ...SECOND, startMs: 2400 },
      THIRD,
    ]);
  });

  test('leaves the neighbor 100 ms', () => {
    expect(moveBoundary(SENTENCES, 2000, 9000, DURATION_MS)[1]).toEqual({
      ...SECOND,
      startMs: 3900,
    });
  });

  test('stops the edge of a gap at the next sentence', () => {
    expect(moveBoundary(SENTENCES, 4000, 6000, DURATION_MS)).toEqual([
      FIRST,
      { ...SECOND, endMs: 5000 },
      THIRD,
    ]);
  });

  test('stops the last end at the duration', () => {
    expect(moveBoundary(SENTENCES, 8000, 20_000, DURATION_MS)[2].endMs).toBe(DURATION_MS);
  });

  test('does not shorten a cue that is already under 100 ms', () => {
    const sentences = [{ startMs: 1000, endMs: 1040, text: 'Ah' }];

    expect(moveBoundary(sentences, 1040, 1010, DURATION_MS)).toBe(sentences);
  });
});

describe('setSentenceText', () => {
  test('stores the text without surrounding white space', () => {
    expect(setSentenceText(SENTENCES, 1, ' Salut\n')[1].text).toBe('Salut');
  });

  test('removes the text when it is blank', () => {
    expect(setSentenceText(SENTENCES, 1, '  ')[1].text).toBeNull();
  });

  test('makes no change when the text is the same', () => {
    expect(setSentenceText(SENTENCES, 0, 'Bonjour.')).toBe(SENTENCES);
  });
});
