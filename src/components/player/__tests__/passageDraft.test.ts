import { addPassageEnd, countPassageSentences, isInPassage } from '../sentenceList/passageDraft';

test('the second tap sets the other end', () => {
  expect(addPassageEnd(addPassageEnd([], 5), 2)).toEqual([5, 2]);
});

test('a third tap starts a new passage', () => {
  expect(addPassageEnd([5, 2], 9)).toEqual([9]);
});

test('a passage includes both ends in either order', () => {
  expect([1, 2, 3, 4, 5].filter((index) => isInPassage([4, 2], index))).toEqual([2, 3, 4]);
});

test('an empty draft contains no sentence', () => {
  expect([isInPassage([], 0), countPassageSentences([])]).toEqual([false, 0]);
});
