import { isDamagedTimingLine, parseTimingLine } from './timingLine';
import type { Cue, SubtitleError } from './types';

/** CR CR LF is one line break: a CRLF file that was converted to CRLF again. */
const LINE_BREAK = /\r{0,2}\n|\r/;
const CUE_INDEX = /^\d{1,9}$/;
const WEBVTT_METADATA = /^(WEBVTT|NOTE|STYLE|REGION)(\s|$)/;

type CueResult = { ok: true; cues: Cue[] } | { ok: false; error: SubtitleError };

/** Splits `text` into trimmed lines, without the padding that some editors leave in a file. */
function splitLines(text: string): string[] {
  return text
    .replace(/[\0\x1a]+/g, '')
    .split(LINE_BREAK)
    .map((line) => line.trim());
}

/**
 * Reads the cues of a SubRip or WebVTT file in file order, with their markup. A timing line starts
 * a cue. Blank lines and indices are only hints, because real files omit and misplace both.
 */
export function readCues(text: string): CueResult {
  const lines = splitLines(text);
  const timings = lines.map(parseTimingLine);
  const isWebVtt = lines.find((line) => line !== '')?.startsWith('WEBVTT') ?? false;
  const isBlockStart = (lineIndex: number): boolean => !lines[lineIndex - 1];
  const findNextContent = (lineIndex: number): number => {
    let nextIndex = lineIndex + 1;
    while (lines[nextIndex] === '') nextIndex++;
    return nextIndex;
  };
  const createError = (cause: SubtitleError['cause'], lineIndex: number): CueResult => ({
    ok: false,
    error: { cause, line: lineIndex + 1 },
  });

  const cues: Cue[] = [];
  let lastCueIndex: number | null = null;
  let isInMetadata = false;

  /** Tells a cue's index from a number that is cue text. */
  const isCueIndex = (lineIndex: number): boolean => {
    if (!CUE_INDEX.test(lines[lineIndex])) return false;
    const isNumberedFile = lastCueIndex !== null || cues.length === 0;
    if (!isBlockStart(lineIndex)) return isNumberedFile && Boolean(timings[lineIndex + 1]);
    if (timings[lineIndex + 1]) return true;
    if (isNumberedFile && timings[findNextContent(lineIndex)]) return true;
    if (Number(lines[lineIndex]) === (lastCueIndex ?? 0) + 1) return isNumberedFile;
    return Boolean(lines[lineIndex + 1]) && (cues.at(-1)?.lines.length ?? 0) > 0;
  };

  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const line = lines[lineIndex];
    const timing = timings[lineIndex];
    if (line === '') {
      isInMetadata = false;
    } else if (timing) {
      if (timing.endMs < timing.startMs) return createError('endBeforeStart', lineIndex);
      cues.push({ startMs: timing.startMs, endMs: timing.endMs, lines: [] });
      isInMetadata = false;
    } else if (
      isInMetadata ||
      (isWebVtt && isBlockStart(lineIndex) && WEBVTT_METADATA.test(line))
    ) {
      isInMetadata = true;
    } else if (isCueIndex(lineIndex)) {
      lastCueIndex = Number(line);
      const nextIndex = findNextContent(lineIndex);
      if (nextIndex === lines.length || timings[nextIndex]) continue;
      if (isDamagedTimingLine(lines[nextIndex], true)) {
        return createError('invalidTiming', nextIndex);
      }
      if (timings.some(Boolean)) return createError('missingTiming', lineIndex + 1);
      return { ok: true, cues: [] };
    } else if (isBlockStart(lineIndex) && timings[lineIndex + 1]) {
      // A WebVTT cue identifier.
      continue;
    } else if (isDamagedTimingLine(line, isBlockStart(lineIndex))) {
      return createError('invalidTiming', lineIndex);
    } else {
      cues.at(-1)?.lines.push(line);
    }
  }
  return { ok: true, cues };
}
