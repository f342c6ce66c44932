import { initializeI18n } from '../../i18n/initializeI18n';
import { formatByteCount, formatPreciseTime, formatSpeed, formatTime } from '../format';

beforeEach(() => initializeI18n('en'));

test.each([
  [0, '0:00'],
  [94_999, '1:34'],
  [6_250_000, '1:44:10'],
  [86_400_000, '24:00:00'],
])('formatTime(%d) is %s', (timeMs, expectedText) => {
  expect(formatTime(timeMs)).toBe(expectedText);
});

test.each([
  [96_840, '1:36.84'],
  [59_999, '0:59.99'],
])('formatPreciseTime(%d) is %s', (timeMs, expectedText) => {
  expect(formatPreciseTime(timeMs)).toBe(expectedText);
});

test.each([
  [840_000, '840 KB'],
  [999_999, '1.0 MB'],
  [180_000_000, '180 MB'],
  [999_999_999, '1.0 GB'],
])('formatByteCount(%d) is %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test("a speed has the decimal separator of the app's language", () => {
  initializeI18n('es');

  expect(formatSpeed(0.85)).toBe('0,85×');
});
