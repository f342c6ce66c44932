import type { Sentence, TimeRange, Waveform } from '../segmentation/types';
import type { PracticeSettings } from './practiceSettings';
import type { PlaybackPhase, PracticeSelection } from './types';

/** What the state machine knows about the open item. */
export interface Track {
  durationMs: number;
  sentences: readonly Sentence[];
  waveform: Waveform | null;
  /** The detection sensitivity, which also separates speech from silence within a sentence. */
  sensitivity: number;
}

interface Seek {
  id: number;
  /** `requested`: the player must stay paused. `settling`: its position can still be stale. */
  status: 'requested' | 'settling' | 'settled';
  originMs: number;
  targetMs: number;
  /** The monotonic time at which `status` advances without an answer from the player. */
  deadlineMs: number;
}

/** The state of the media player, as far as commands and reports have shown it. */
interface PlayerState {
  isPlaying: boolean;
  rate: number;
  reportedPositionMs: number;
  /** The monotonic time of the last load, start, seek or rate change. */
  lastRequestAtMs: number;
  /** A pause that the player reported and that its position has yet to confirm. */
  reportedPause: { positionMs: number; atMs: number } | null;
}

export interface PlaybackState {
  /** The monotonic time of the last event. */
  nowMs: number;
  /** While false, a `playing` phase means that playback starts once the item has loaded. */
  isLoaded: boolean;
  track: Track;
  /** Less than `track.durationMs` once the player has ended early. */
  playableDurationMs: number;
  settings: PracticeSettings;
  starTimesMs: readonly number[];
  /** The sentences that own `starTimesMs`. */
  starredIndices: readonly number[];
  selection: PracticeSelection | null;
  isFreePlayback: boolean;
  phase: PlaybackPhase;
  positionMs: number;
  /** -1 without sentences. */
  sentenceIndex: number;
  /** The part of the current sentence that is played. */
  sentenceRange: TimeRange | null;
  isPastLastSentence: boolean;
  hasHeardSentence: boolean;
  loopPass: number;
  /** True between two loop passes of one sentence. */
  hasPendingPass: boolean;
  fastForward: { wasRunning: boolean } | null;
  auditionEndMs: number | null;
  /** `interrupted` lasts until the next request to play. */
  audioFocus: 'none' | 'requested' | 'held' | 'interrupted';
  seek: Seek;
  player: PlayerState;
}

export function createPlaybackState(settings: PracticeSettings): PlaybackState {
  return {
    nowMs: 0,
    isLoaded: false,
    track: { durationMs: 0, sentences: [], waveform: null, sensitivity: 0 },
    playableDurationMs: 0,
    settings,
    starTimesMs: [],
    starredIndices: [],
    selection: null,
    isFreePlayback: false,
    phase: { kind: 'paused' },
    positionMs: 0,
    sentenceIndex: -1,
    sentenceRange: null,
    isPastLastSentence: false,
    hasHeardSentence: false,
    loopPass: 1,
    hasPendingPass: false,
    fastForward: null,
    auditionEndMs: null,
    audioFocus: 'none',
    seek: { id: 0, status: 'settled', originMs: 0, targetMs: 0, deadlineMs: 0 },
    player: {
      isPlaying: false,
      rate: 1,
      reportedPositionMs: 0,
      lastRequestAtMs: 0,
      reportedPause: null,
    },
  };
}
