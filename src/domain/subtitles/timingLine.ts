import type { TimeRange } from '../segmentation/types';

/** `h:mm:ss` with an optional fraction, or `mm:ss` with a fraction: `10:45` alone is text. */
const TIMESTAMP = String.raw`(?:(\d{1,3}):([0-5]?\d):([0-5]?\d)(?:[,.](\d{1,9})|:(\d{3}))?|(\d{1,4}):([0-5]\d)[,.](\d{1,9}))`;
const GROUPS_PER_TIMESTAMP = 8;
/** WebVTT settings or SubRip coordinates may follow the end time. */
const TIMING_LINE = new RegExp(String.raw`^${TIMESTAMP}\s*-->\s*${TIMESTAMP}(?:\s|$)`);

const ARROW = '-->';
const CLOCK_TIME = /\d:\d/;
const TIME_WITH_FRACTION = /\d:\d\d[,.]\d/;
const LEADING_TIMESTAMP = /^-?\d{1,3}:\d\d[:,.]\d/;
const TIMESTAMP_PAIR = /^[\d:]{5,9}[,.]\d{3}\D{1,8}[\d:]{5,9}[,.]\d{3}$/;

function convertTimestamp(match: RegExpExecArray, firstGroupIndex: number): number {
  const [hours, minutes, seconds, fraction, colonFraction, ...shortForm] = match.slice(
    firstGroupIndex,
    firstGroupIndex + GROUPS_PER_TIMESTAMP,
  );
  const totalMinutes = Number(hours ?? 0) * 60 + Number(minutes ?? shortForm[0]);
  const totalSeconds = totalMinutes * 60 + Number(seconds ?? shortForm[1]);
  const fractionDigits = fraction ?? colonFraction ?? shortForm[2] ?? '0';
  return totalSeconds * 1000 + Math.round(Number(`0.${fractionDigits}`) * 1000);
}

/** Returns null unless the trimmed `line` is a well-formed timing line. */
export function parseTimingLine(line: string): TimeRange | null {
  const match = TIMING_LINE.exec(line);
  if (!match) return null;
  return {
    startMs: convertTimestamp(match, 1),
    endMs: convertTimestamp(match, 1 + GROUPS_PER_TIMESTAMP),
  };
}

/**
 * Tells a damaged timing line from cue text that mentions a time or contains an arrow. Less
 * evidence is needed where a timing line is expected: at the start of a block or after an index.
 */
export function isDamagedTimingLine(line: string, isTimingExpected: boolean): boolean {
  const hasArrow = line.includes(ARROW) && !line.includes('<');
  if (isTimingExpected) return (hasArrow && CLOCK_TIME.test(line)) || LEADING_TIMESTAMP.test(line);
  return (hasArrow && TIME_WITH_FRACTION.test(line)) || TIMESTAMP_PAIR.test(line);
}
