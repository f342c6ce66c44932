import type { NumericRange } from '../numericRange';

export const PLAYBACK_MODES = ['continuous', 'pauseAtEnd', 'interval', 'loop'] as const;
export type PlaybackMode = (typeof PLAYBACK_MODES)[number];

export const TEXT_VISIBILITIES = ['always', 'afterListening', 'hidden'] as const;
type TextVisibility = (typeof TEXT_VISIBILITIES)[number];

export interface PracticeSettings {
  mode: PlaybackMode;
  speed: number;
  intervalSec: number;
  loopCount: number;
  /** Derives the countdown from the duration of the speech instead of `intervalSec`. */
  matchSentenceLength: boolean;
  /** Adds a countdown after each loop pass and then plays the next sentence. */
  handsFreeLoop: boolean;
  /** Trims each sentence to its speech and seeks over the gaps between cues. */
  skipSilence: boolean;
  textVisibility: TextVisibility;
}

export const SPEED_RANGE: NumericRange = { minimum: 0.5, maximum: 1.3, step: 0.05 };
export const INTERVAL_SEC_RANGE: NumericRange = { minimum: 1, maximum: 10, step: 1 };
export const LOOP_COUNT_RANGE: NumericRange = { minimum: 2, maximum: 20, step: 1 };

export const DEFAULT_PRACTICE_SETTINGS: PracticeSettings = {
  mode: 'interval',
  speed: 1,
  intervalSec: 3,
  loopCount: 3,
  matchSentenceLength: false,
  handsFreeLoop: false,
  skipSilence: false,
  textVisibility: 'always',
};
