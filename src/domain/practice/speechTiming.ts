import type { Track } from '../playback/state';
import { findSpeechRange } from '../segmentation/findSpeechRange';
import type { TimeRange } from '../segmentation/types';

const LEADING_PADDING_MS = 150;
/** Longer than the leading padding, because a final consonant fades below the threshold. */
const TRAILING_PADDING_MS = 250;
const COUNTDOWN_MARGIN_MS = 1000;
const MAXIMUM_COUNTDOWN_MS = 20_000;

/** Returns the whole sentence when there is no waveform or no speech in it. */
export function getSpeechRange({ waveform, sensitivity }: Track, sentence: TimeRange): TimeRange {
  return (waveform && findSpeechRange(waveform, sentence, sensitivity)) ?? sentence;
}

/** The padding stays inside `sentence`, so it never reaches a neighbor's speech. */
export function padSpeechRange(speech: TimeRange, sentence: TimeRange): TimeRange {
  return {
    startMs: Math.max(sentence.startMs, speech.startMs - LEADING_PADDING_MS),
    endMs: Math.min(sentence.endMs, speech.endMs + TRAILING_PADDING_MS),
  };
}

/** Returns a countdown that is long enough to repeat `speech` as it was heard at `rate`. */
export function getMatchedCountdownMs(speech: TimeRange, rate: number): number {
  const heardMs = Math.round((speech.endMs - speech.startMs) / rate);
  return Math.min(MAXIMUM_COUNTDOWN_MS, heardMs + COUNTDOWN_MARGIN_MS);
}
