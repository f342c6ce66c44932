import { t } from 'i18next';

import { initializeI18n } from '../initializeI18n';

test.each([
  ['en', 'Settings'],
  ['zh-Hans', '设置'],
  ['ja', '設定'],
  ['es', 'Ajustes'],
] as const)('%s resolves to its own messages', (language, expected) => {
  initializeI18n(language);

  expect(t('settings.title')).toBe(expected);
});

test.each([
  ['zh-Hans', 1, '1 句'],
  ['ja', 1, '1文'],
  ['es', 1, '1 frase'],
  ['es', 2, '2 frases'],
  ['es', 1_000_000, '1.000.000 de frases'],
] as const)('%s selects the plural form for a count of %d', (language, count, expected) => {
  initializeI18n(language);

  expect(t('common.sentenceCount', { count })).toBe(expected);
});

test('a number takes the decimal separator of the language', () => {
  initializeI18n('es');

  expect(t('player.duration', { seconds: 2 })).toBe('2,0 s');
});

test('a time takes the clock format of the language', () => {
  initializeI18n('ja');

  const time = new Date(2027, 0, 1, 21, 5);

  expect(t('player.sleepTimer.pausesAt', { time })).toBe('21:05に再生を止めます');
});

test('a title that contains i18next syntax is inserted as plain text', () => {
  initializeI18n('en');
  const title = '$t(common.ok) {{title}} <b>';

  expect(t('library.continueCard.pause', { title })).toBe(`Pause ${title}`);
});
