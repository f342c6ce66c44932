import i18next from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../domain/settings/settings';
import { initializeI18n } from '../initializeI18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** The `[dotted key, message]` pairs of `messages`. */
function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: string) {
  return new Map(flattenMessages(i18next.getResourceBundle(language, 'translation')));
}

/** The English keys without their plural suffixes, as the source passes them to `t`. */
function getBaseKeys() {
  return [...new Set([...getMessages('en').keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];
}

function getPlaceholders(message = '') {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

function readSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !/__tests__|test-utils/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

/** One pattern per template literal passed to `t`, in which `${…}` matches one key segment. */
function findKeyPatterns(source: string) {
  return [...source.matchAll(/\bt\(\s*`(.+?)`/g)].map(([, template]) => {
    const literalParts = template.split(/\${.*?}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${literalParts.join('\\w+')}$`);
  });
}

beforeAll(() => initializeI18n('en'));

describe.each(LANGUAGES)('%s', (language) => {
  test('has exactly the English keys, in its own plural forms', () => {
    const english = getMessages('en');
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = getBaseKeys().flatMap((key) =>
      english.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect([...getMessages(language).keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has exactly the English placeholders and formats in each message', () => {
    const english = getMessages('en');

    for (const [key, message] of getMessages(language)) {
      const englishMessage = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect({ [key]: getPlaceholders(message) }).toEqual({
        [key]: getPlaceholders(englishMessage),
      });
    }
  });
});

test('the source uses every English key', () => {
  const source = readSource();
  const keyPatterns = findKeyPatterns(source);

  const unusedKeys = getBaseKeys().filter(
    (key) => !source.includes(`'${key}'`) && !keyPatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
