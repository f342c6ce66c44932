import type { Sentence, TimeRange } from '../segmentation/types';

export interface Cue extends TimeRange {
  lines: string[];
}

export interface SubtitleError {
  cause:
    | 'tooLarge'
    /** The file has no cue with both text and a duration. */
    | 'noCues'
    /** Every cue starts at or after the end of the media. */
    | 'cuesPastDuration'
    | 'invalidTiming'
    /** A cue index is followed by text instead of a timing line. */
    | 'missingTiming'
    | 'endBeforeStart';
  /** 1-based; null when the cause concerns the whole file. */
  line: number | null;
}

export type SubtitleResult =
  { ok: true; sentences: Sentence[] } | { ok: false; error: SubtitleError };
