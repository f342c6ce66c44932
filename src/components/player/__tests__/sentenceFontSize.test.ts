import { selectSentenceFontSize } from '../sentenceFontSize';

const BOX = { width: 308, height: 200, fontScale: 1 };

test('a short sentence has the full font size', () => {
  expect(selectSentenceFontSize('Je voudrais un kilo de tomates.', BOX)).toBe(29);
});

test('a longer sentence steps down', () => {
  expect(selectSentenceFontSize('word '.repeat(22), BOX)).toBe(26);
});

test('a sentence that cannot fit keeps the smallest font size', () => {
  expect(selectSentenceFontSize('word '.repeat(200), BOX)).toBe(20);
});

test('wide glyphs step down sooner than the same number of Latin letters', () => {
  expect(selectSentenceFontSize('語'.repeat(60), BOX)).toBeLessThan(
    selectSentenceFontSize('a'.repeat(60), BOX),
  );
});

test('each line break adds a line', () => {
  expect(selectSentenceFontSize('a\nb\nc\nd\ne\nf', BOX)).toBe(23);
});

test('a large system font scale steps down sooner', () => {
  const text = 'Je voudrais un kilo de tomates.';

  expect(selectSentenceFontSize(text, { ...BOX, fontScale: 2 })).toBeLessThan(29);
});
