import fc from 'fast-check';

import { DEFAULT_PRACTICE_SETTINGS } from '../../playback/practiceSettings';
import { parseSettings, resolveLanguage } from '../settings';

test('a fresh install has the default settings', () => {
  expect(parseSettings(null)).toMatchObject({
    practiceDefaults: { mode: 'interval', speed: 1, intervalSec: 3, loopCount: 3 },
    playNextLesson: true,
    appearance: 'system',
    language: 'system',
  });
});

test('the hands-free options are off by default', () => {
  expect(parseSettings(null).practiceDefaults).toMatchObject({
    matchSentenceLength: false,
    handsFreeLoop: false,
    skipSilence: false,
  });
});

test.each(['', '{"appearance":', 'null', '[]', '42'])('corrupt JSON %j gives defaults', (json) => {
  expect(parseSettings(json)).toEqual(parseSettings(null));
});

test('an invalid field takes its default and the valid fields are kept', () => {
  const json = JSON.stringify({ practiceDefaults: { mode: 'loop', speed: 9, loopCount: '4' } });

  expect(parseSettings(json).practiceDefaults).toEqual({
    ...DEFAULT_PRACTICE_SETTINGS,
    mode: 'loop',
  });
});

test('any stored speed is read as a step from 0.5 to 1.3', () => {
  const expectedSpeeds = Array.from({ length: 17 }, (_, stepIndex) => (50 + 5 * stepIndex) / 100);

  fc.assert(
    fc.property(fc.oneof(fc.double({ min: 0, max: 2 }), fc.jsonValue()), (speed) => {
      const settings = parseSettings(JSON.stringify({ practiceDefaults: { speed } }));
      expect(expectedSpeeds).toContain(settings.practiceDefaults.speed);
    }),
  );
});

test.each([
  [['ja', 'en'], 'ja'],
  [['zh'], 'zh-Hans'],
  [['de', 'es'], 'es'],
  [['de', null], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(resolveLanguage('system', languageCodes)).toBe(expectedLanguage);
});

test('a chosen language overrides the device language', () => {
  expect(resolveLanguage('es', ['ja'])).toBe('es');
});
