import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { MAX_SUBTITLE_BYTES, parseSubtitles } from '../parseSubtitles';
import expectedByFileName from './fixtures/expected.json';

const DURATION_MS = 120_000;
const FIRST_TIMING = '00:00:01,000 --> 00:00:02,000';
const SECOND_TIMING = '00:00:02,000 --> 00:00:03,000';

const parseText = (text, durationMs = DURATION_MS) => parseSubtitles(Buffer.from(text), durationMs);
const parseLines = (lines) => parseText(lines.join('\n'));
const getTexts = (result) => result.sentences.map((sentence) => sentence.text);

describe('fixtures', () => {
  const cases = Object.entries(expectedByFileName);
  const parseFixture = (fileName, durationMs) =>
    parseSubtitles(readFileSync(join(__dirname, 'fixtures', fileName)), durationMs);

  test.each(cases.filter(([, expected]) => expected.sentences))(
    '%s yields its sentences',
    (fileName, { durationMs, sentences }) => {
      expect(parseFixture(fileName, durationMs)).toEqual({ ok: true, sentences });
    },
  );

  test.each(cases.filter(([, expected]) => !expected.sentences))(
    '%s is rejected at its line',
    (fileName, { durationMs, errorLine }) => {
      expect(parseFixture(fileName, durationMs).error.line).toBe(errorLine);
    },
  );
});

describe('layout', () => {
  const lines = ['1', FIRST_TIMING, 'One', '', '2', SECOND_TIMING, 'Two', ''];

  test.each([
    ['CR CR LF line breaks', lines.join('\r\r\n')],
    ['a blank line after every line', lines.join('\n\n')],
    ['indented lines', lines.map((line) => `\t${line} `).join('\n')],
    ['a title above the first cue', ['Lesson 4', '', ...lines].join('\n')],
    ['an index after the last cue', [...lines, '3', ''].join('\n')],
    ['an end-of-file character', `${lines.join('\n')}\x1a`],
    ['a byte order mark between joined files', lines.join('\n').replace('\n2\n', '\n\uFEFF1\n')],
    ['a colon before the milliseconds', lines.join('\n').replaceAll(',', ':')],
  ])('a file with %s reads like a clean one', (_, text) => {
    expect(parseText(text)).toEqual(parseLines(lines));
  });

  test('a number is text in a file without indices', () => {
    const result = parseLines([FIRST_TIMING, '1', SECOND_TIMING, '2']);

    expect(getTexts(result)).toEqual(['1', '2']);
  });

  test('a second WEBVTT header is not cue text', () => {
    const header = ['WEBVTT', 'Kind: captions', ''];
    const result = parseLines([
      ...header,
      FIRST_TIMING,
      'One',
      '',
      ...header,
      SECOND_TIMING,
      'Two',
    ]);

    expect(getTexts(result)).toEqual(['One', 'Two']);
  });
});

describe('text', () => {
  test.each([
    ['10:45 --> 11:00 lunch', '10:45 --> 11:00 lunch'],
    ['NOTE the accent', 'NOTE the accent'],
    ['if a <b and c> d', 'if a <b and c> d'],
    ['R&copy dept', 'R&copy dept'],
    ['One<br>Two', 'One\nTwo'],
    ['<ruby>山<rp>(</rp><rt>やま</rt><rp>)</rp></ruby>', '山'],
    ['<ruby>山<rt>やま</ruby>へ', '山へ'],
  ])('%j is shown as %j', (source, expectedText) => {
    expect(getTexts(parseLines(['WEBVTT', '', FIRST_TIMING, source]))).toEqual([expectedText]);
  });

  test('a short UTF-8 file with one accent is read as UTF-8', () => {
    expect(getTexts(parseLines(['1', FIRST_TIMING, 'A café for two']))).toEqual(['A café for two']);
  });

  test('Cyrillic in UTF-16 without a byte order mark is not taken for UTF-8', () => {
    const bytes = Buffer.from(['1', FIRST_TIMING, 'Привет'].join('\n'), 'utf16le');

    expect(getTexts(parseSubtitles(bytes, DURATION_MS))).toEqual(['Привет']);
  });
});

describe('repeated lines', () => {
  const createFile = (texts) =>
    texts
      .map((text, index) => `00:00:0${index},000 --> 00:00:0${index + 1},000\n${text}\n\n`)
      .join('');

  test('roll-up captions emit each line once', () => {
    const result = parseText(createFile(['a', 'a\nb', 'a\nb\nc', 'b\nc\nd']));

    expect(getTexts(result)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('a line that is spoken twice in rolling captions is kept twice', () => {
    const result = parseText(createFile(['wait', 'wait\nno', 'no\nno', 'no\ngo']));

    expect(getTexts(result)).toEqual(['wait', 'no', 'no', 'go']);
  });

  test('an ordinary file keeps a line that the next cue repeats', () => {
    const texts = ['Listen.\nThe bus is late.', 'The bus is late.\nNow repeat.', 'Good.'];

    expect(getTexts(parseText(createFile(texts)))).toEqual(texts);
  });
});

describe('errors', () => {
  const firstCue = ['1', FIRST_TIMING, 'One', ''];

  test.each([
    ['missingTiming', 6, ['2', 'Two']],
    ['endBeforeStart', 6, ['2', '00:00:05,000 --> 00:00:04,000', 'Two']],
    ['invalidTiming', 6, ['2', '00:00:61,000 --> 00:00:62,000', 'Two']],
    ['invalidTiming', 6, ['2', '-00:00:03,000 --> 00:00:04,000', 'Two']],
    ['invalidTiming', 5, ['00:00:03,000 -> 00:00:04,000', 'Two']],
  ])('%s is reported at line %i of a cue %j', (cause, line, secondCue) => {
    expect(parseLines([...firstCue, ...secondCue]).error).toEqual({ cause, line });
  });

  test('a damaged timing line is not taken for text when no blank line precedes it', () => {
    const result = parseLines(['1', FIRST_TIMING, 'One', '2', '00:00:03,000 --> 00:0x', 'Two']);

    expect(result.error).toEqual({ cause: 'invalidTiming', line: 5 });
  });

  test('a numbered list without timing lines has no cues', () => {
    expect(parseLines(['1', 'Apples', '', '2', 'Pears']).error.cause).toBe('noCues');
  });

  test('cues that all start after the media ends are reported as such', () => {
    const result = parseText(firstCue.join('\n'), 1000);

    expect(result.error).toEqual({ cause: 'cuesPastDuration', line: null });
  });

  test('a file over the size limit is refused', () => {
    const result = parseSubtitles(new Uint8Array(MAX_SUBTITLE_BYTES + 1), DURATION_MS);

    expect(result.error).toEqual({ cause: 'tooLarge', line: null });
  });
});

describe('any input', () => {
  function expectValidResult(bytes) {
    const result = parseSubtitles(bytes, DURATION_MS);
    if (!result.ok) {
      expect(result.error.line ?? 1).toBeGreaterThanOrEqual(1);
      expect(result.error.line ?? 0).toBeLessThanOrEqual(bytes.length);
      return;
    }
    result.sentences.forEach((sentence, index) => {
      expect(sentence.startMs).toBeGreaterThanOrEqual(result.sentences[index - 1]?.endMs ?? 0);
      expect(sentence.endMs).toBeGreaterThan(sentence.startMs);
      expect(sentence.endMs).toBeLessThanOrEqual(DURATION_MS);
      expect(sentence.text.trim()).not.toBe('');
    });
  }

  test('arbitrary bytes yield valid sentences or a located error', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), expectValidResult));
  });

  test('arbitrary sequences of subtitle lines yield valid sentences or a located error', () => {
    const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 23);
    const timingLine = fc
      .tuple(fc.nat(15), fc.nat(3))
      .map(([start, length]) => [start, start + length].map((step) => formatTime(step * 10_000)))
      .map((times) => times.join(' --> '));
    const otherLine = fc.constantFrom('', '1', 'WEBVTT', 'NOTE', 'a', 'b', '<i></i>', '&nbsp;');
    const lines = fc.array(fc.oneof(timingLine, otherLine), { maxLength: 30, size: 'max' });

    fc.assert(fc.property(lines, (lines) => expectValidResult(Buffer.from(lines.join('\n')))));
  });

  test.each([
    ['UTF-32', [0xff, 0xfe, 0, 0, 0x31, 0, 0, 0]],
    ['ISO-2022-KR', [0x1b, 0x24, 0x29, 0x43, 0x0e, 0x21, 0x21, 0x0f]],
  ])('text in %s, which has no decoder, is rejected without an exception', (_, bytes) => {
    expect(parseSubtitles(Uint8Array.from(bytes), DURATION_MS).ok).toBe(false);
  });
});

test('a Windows-1252 film whose first accent is in cue 1,000 keeps that accent', () => {
  const plainCue =
    '1\r\n00:00:01,000 --> 00:00:02,000\r\nWe should wait for them at the station.\r\n\r\n';
  const lastCue = '2\r\n00:00:03,000 --> 00:00:04,000\r\nMeet me at the café.\r\n';

  const result = parseSubtitles(Buffer.from(plainCue.repeat(999) + lastCue, 'latin1'), 5000);

  expect(result.sentences.at(-1).text).toBe('Meet me at the café.');
});
