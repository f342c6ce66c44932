import type { Sentence } from '../segmentation/types';
import { decodeText } from './decodeText';
import { readCues } from './readCues';
import { removeRollingRepeats } from './removeRollingRepeats';
import { stripMarkup } from './stripMarkup';
import type { Cue, SubtitleError, SubtitleResult } from './types';

export const MAX_SUBTITLE_BYTES = 10 * 1024 * 1024;

function createFileError(cause: SubtitleError['cause']): SubtitleResult {
  return { ok: false, error: { cause, line: null } };
}

/** Merges the sorted `cues` that start together, and ends each sentence by the next one's start. */
function convertToSentences(cues: Cue[], durationMs: number): Sentence[] {
  const sentences: Sentence[] = [];
  const texts = new Set<string>();
  let latestEndMs = 0;

  cues.forEach((cue, index) => {
    texts.add(cue.lines.join('\n'));
    latestEndMs = Math.max(latestEndMs, cue.endMs);
    const nextStartMs = cues.at(index + 1)?.startMs ?? durationMs;
    if (nextStartMs === cue.startMs) return;

    const endMs = Math.min(latestEndMs, nextStartMs);
    sentences.push({ startMs: cue.startMs, endMs, text: [...texts].join('\n') });
    texts.clear();
    latestEndMs = 0;
  });
  return sentences;
}

/**
 * Reads a SubRip or WebVTT file in any common encoding. The sentences are sorted, do not overlap
 * and lie within `0..durationMs`. It never throws, and its time is linear in the size of `bytes`.
 */
export function parseSubtitles(bytes: Uint8Array, durationMs: number): SubtitleResult {
  if (bytes.length > MAX_SUBTITLE_BYTES) return createFileError('tooLarge');

  const result = readCues(decodeText(bytes));
  if (!result.ok) return result;

  const sortedCues = result.cues
    .filter((cue) => cue.endMs > cue.startMs)
    .map((cue) => ({ ...cue, lines: stripMarkup(cue.lines) }))
    .sort((left, right) => left.startMs - right.startMs);
  const spokenCues = removeRollingRepeats(sortedCues).filter((cue) => cue.lines.length > 0);
  if (spokenCues.length === 0) return createFileError('noCues');

  const playableCues = spokenCues.filter((cue) => cue.startMs < durationMs);
  if (playableCues.length === 0) return createFileError('cuesPastDuration');
  return { ok: true, sentences: convertToSentences(playableCues, durationMs) };
}
