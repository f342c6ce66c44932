import { decodeHTMLStrict } from 'entities/decode';

// Each repetition below stops at the next opening bracket or always matches, so none backtracks
// over the rest of a line.
const RUBY_ANNOTATION = /<(rt|rp)(?:\.[^<>\s]*)?>.*?(?:<\/\1>|<\/ruby>|$)/gim;
const LINE_BREAK_TAG = /<\/?br ?\/?>/gi;
const STYLE_TAG = /<\/?(?:[biusc]|em|strong|ruby|rb|rt|sub|sup)(?:\.[^<>\s]*)? ?>/gi;
const TAG_WITH_ATTRIBUTES = /<\/?(?:font|span|v|lang)(?:[.\s][^<>]*)?>/gi;
const KARAOKE_TIMESTAMP = /<(?:\d{1,3}:)?\d\d:\d\d[.,]\d{3}>/g;
const OVERRIDE_BLOCK = /\{\\[^{}]*\}/g;
const MARKUP_CHARACTER = /[<{&]/;

/** Returns the visible, non-empty lines of a cue. Brackets that are not a known tag are text. */
export function stripMarkup(lines: string[]): string[] {
  const source = lines.join('\n');
  if (!MARKUP_CHARACTER.test(source)) return lines;

  const text = source
    .replace(RUBY_ANNOTATION, '')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(STYLE_TAG, '')
    .replace(TAG_WITH_ATTRIBUTES, '')
    .replace(KARAOKE_TIMESTAMP, '')
    .replace(OVERRIDE_BLOCK, '');
  // Entities are decoded last, so that an escaped tag stays in the text.
  return decodeHTMLStrict(text)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}
