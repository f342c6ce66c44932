import { getTextDirection } from '../textDirection';

test.each([
  ['مرحبا، كيف حالك؟', 'rtl'],
  ['- 3 שלום', 'rtl'],
  ['He said مرحبا', 'ltr'],
  ['こんにちは', 'ltr'],
  ['…', 'ltr'],
])('%s is laid out %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
