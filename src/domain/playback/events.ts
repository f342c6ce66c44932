import type { TimeRange } from '../segmentation/types';
import type { PracticeSettings } from './practiceSettings';
import type { Track } from './state';
import type { PracticeSelection } from './types';

/** Events that apply with or without a loaded item. */
type SessionEvent =
  /** `keepsPlaying`: the item that loads next continues this playback. */
  | { type: 'itemUnloaded'; keepsPlaying: boolean }
  | { type: 'itemLoaded'; track: Track; positionMs: number }
  | { type: 'playRequested' }
  | { type: 'pauseRequested' }
  | { type: 'settingsChanged'; settings: PracticeSettings }
  | { type: 'starsChanged'; starTimesMs: readonly number[] }
  | { type: 'freePlaybackChanged'; isEnabled: boolean }
  | { type: 'focusGranted' }
  | { type: 'focusLost'; isInterruption: boolean };

/** Events that are ignored unless an item is loaded. */
export type ItemEvent =
  | { type: 'trackChanged'; track: Track }
  | { type: 'selectionChanged'; selection: PracticeSelection | null }
  | { type: 'skipRequested'; direction: -1 | 1 }
  | { type: 'replayRequested' }
  | { type: 'sentenceRequested'; sentenceIndex: number }
  | { type: 'seekRequested'; positionMs: number }
  | { type: 'auditionRequested'; range: TimeRange }
  | { type: 'fastForwardStarted' }
  | { type: 'fastForwardStopped' }
  | { type: 'timerElapsed' }
  | { type: 'seekCompleted'; seekId: number }
  | { type: 'playingReported'; isPlaying: boolean }
  | { type: 'endReported' };

export type PlaybackInput = SessionEvent | ItemEvent;

/** What the controller reads at the moment of an event. */
export interface Observation {
  /** Monotonic time. */
  nowMs: number;
  /** The player's own position, which can be stale. */
  reportedPositionMs: number;
  isLimitReached: boolean;
}

export type PlaybackEvent = PlaybackInput & { observation: Observation };

export type PlaybackCommand =
  | { type: 'startPlayback' }
  | { type: 'pausePlayback' }
  | { type: 'seekToPosition'; positionMs: number; seekId: number }
  | { type: 'setRate'; rate: number }
  /** There is one timer, and every event cancels it. It fires `timerElapsed`. */
  | { type: 'startTimer'; delayMs: number; keepProcessAwake: boolean }
  | { type: 'acquireFocus' }
  | { type: 'requestFullAccess' };
