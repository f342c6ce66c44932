import type { StoreApi } from 'zustand/vanilla';

import type { PlaybackMode, PracticeSettings } from '../../domain/playback/practiceSettings';
import type { PlaybackPhase, PositionSample, PracticeSelection } from '../../domain/playback/types';
import type { Recording } from '../../domain/practice/types';
import type { Sentence, TimeRange, Waveform } from '../../domain/segmentation/types';
import type { Unsubscribe } from '../../utils/eventEmitter';

/** `closed`: no item is open. `missing`: the file is gone. `unplayable`: the player rejected it. */
export type LoadStatus = 'closed' | 'loading' | 'ready' | 'missing' | 'unplayable';

/** A position that changes too often to be store state. `usePlaybackPosition` follows one. */
export interface PositionSource {
  getPosition(): PositionSample;
  /** Called every 50 ms during playback, and at each start, stop and seek. */
  addPositionListener(listener: (sample: PositionSample) => void): Unsubscribe;
}

/** No field changes while one sentence plays. */
export interface PlaybackSnapshot {
  /** Changes by itself when the next lesson follows, and is null after the item's deletion. */
  itemId: string | null;
  loadStatus: LoadStatus;
  /** 0 while unknown. */
  durationMs: number;
  /** Empty while the item is loading or unsegmented. */
  sentences: readonly Sentence[];
  waveform: Waveform | null;
  phase: PlaybackPhase;
  /** True while playing or counting down, when the play/pause control shows Pause. */
  isRunning: boolean;
  /** -1 without sentences. At a stop or countdown it is the sentence just heard. */
  sentenceIndex: number;
  /**
   * Whether the current sentence has played to its end since it became current. For text that
   * appears after listening, continuous mode sets it early enough for the text to be read.
   */
  hasHeardSentence: boolean;
  /** 1-based; always 1 outside loop mode. */
  loopPass: number;
  /** The settings of this launch. `practiceSettings.mode` is the chosen mode. */
  practiceSettings: PracticeSettings;
  /** `continuous` on an unsegmented item, otherwise the chosen mode. */
  effectiveMode: PlaybackMode;
  /** 2 while fast-forwarding, 1 from the second loop pass, otherwise the chosen speed. */
  effectiveRate: number;
  isFastForwarding: boolean;
  /** In 0..1. */
  volume: number;
  selection: PracticeSelection | null;
  /** True once the free playing time is used up. Starting playback then opens the Paywall. */
  isLimitReached: boolean;
  areNotificationsRefused: boolean;
}

export interface PlaybackActions extends PositionSource {
  /**
   * Opens the item at its saved position. An item that is already open keeps its state, unless it
   * failed to load: then this retries. Never rejects; `loadStatus` reports the outcome.
   */
  openItem(itemId: string, options?: { shouldPlay: boolean }): Promise<void>;
  /** While the item loads, playback starts as soon as it is ready. */
  startPlayback(): void;
  pausePlayback(): void;
  togglePlayback(): void;
  /** Moves one sentence and plays it; on an unsegmented item, moves 10 s. */
  skipToPrevious(): void;
  skipToNext(): void;
  /** On an unsegmented item, plays from 10 s earlier. */
  replaySentence(): void;
  /** Plays from the start of a sentence in the current mode. */
  playSentence(sentenceIndex: number): void;
  /** Keeps playing only if audio was playing. */
  seekToPosition(positionMs: number): void;
  startFastForward(): void;
  stopFastForward(): void;
  setVolume(volume: number): void;
  /** The changes last until the app closes. */
  updatePracticeSettings(changes: Partial<PracticeSettings>): void;
  /** Plays the first starred sentence. Does nothing when there is none. */
  startStarredPractice(): void;
  /** Repeats the sentences between the two indices, inclusive and in either order. */
  startPassagePractice(firstIndex: number, lastIndex: number): void;
  clearSelection(): void;
  /** Plays `range` once and pauses at its end, whatever the mode. */
  auditionRange(range: TimeRange): void;
  /**
   * For Edit: while enabled, playback ignores the mode and the selection, and no next lesson
   * follows. Each change pauses playback.
   */
  setFreePlayback(isEnabled: boolean): void;
  /** Call on leaving the Player. */
  savePosition(): void;
  /** Opens and plays `findNextAvailableItem` of the open item, if there is one. */
  playNextItem(): void;
}

export type PlaybackStore = StoreApi<PlaybackSnapshot & PlaybackActions>;

export interface SleepTimerState {
  /** Wall time in milliseconds; null while the timer is off. */
  endsAtMs: number | null;
  /** The duration that the running timer was set to. */
  durationMinutes: number | null;
  /** `durationMinutes` is clamped to `SLEEP_TIMER_MINUTES_RANGE`. */
  startSleepTimer(durationMinutes: number): void;
  cancelSleepTimer(): void;
}

export type SleepTimerStore = StoreApi<SleepTimerState>;

export interface StarsState {
  /** The open item's starred sentences, as ascending indices into `playback.sentences`. */
  starredIndices: readonly number[];
  toggleStar(sentenceIndex: number): void;
}

export type StarsStore = StoreApi<StarsState>;

export type RecordingActivity =
  | { kind: 'idle' }
  /** Waiting for the permission or the microphone. */
  | { kind: 'preparing' }
  /** `startedAtMs` is on the scale of `Clock.getMonotonicTimeMs`. */
  | { kind: 'recording'; startedAtMs: number }
  | { kind: 'saving' }
  /** `isPlayingBoth`: this is one half of `playBoth`. */
  | { kind: 'playingOriginal' | 'playingRecording'; isPlayingBoth: boolean };

/** Acts on the current sentence. Its `PositionSource` is the position within the recording. */
export interface RecordingState extends PositionSource {
  activity: RecordingActivity;
  /** The recording of the current sentence. */
  currentRecording: Recording | null;
  /** The sentences that have a recording, as ascending indices into `playback.sentences`. */
  recordedIndices: readonly number[];
  isMicrophoneRefused: boolean;
  /** Pauses playback and records. A finished recording replaces the previous one. */
  startRecording(): Promise<void>;
  /** Saves the recording. Starting playback, leaving the sentence or the app also does. */
  stopRecording(): Promise<void>;
  playOriginal(): void;
  playRecording(): void;
  /** Plays the original and then the recording. */
  playBoth(): void;
  stopComparison(): void;
  deleteRecording(): Promise<void>;
  dismissMicrophoneNotice(): void;
}

export type RecordingStore = StoreApi<RecordingState>;
