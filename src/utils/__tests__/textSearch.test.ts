import { createTextMatcher } from '../textSearch';

test('a query ignores letter case and accents', () => {
  expect(createTextMatcher('MARCHE')('Au marché')).toBe(true);
});

test('a typed apostrophe matches a typographic one', () => {
  expect(createTextMatcher("s'il")('s’il vous plaît')).toBe(true);
});

test('a text that lacks one word of the query does not match', () => {
  expect(createTextMatcher('kilo fraises')('un kilo de tomates')).toBe(false);
});
