import type { TimeRange } from '../segmentation/types';

export type PlaybackPhase =
  | { kind: 'playing' }
  | { kind: 'paused' }
  /** Paused at the end of the current sentence. Play starts the next sentence or loop pass. */
  | { kind: 'stoppedAtEnd' }
  /** `deadlineMs` is on the scale of `Clock.getMonotonicTimeMs`. */
  | { kind: 'countdown'; durationMs: number; deadlineMs: number }
  /** `shouldContinue`: playback ran into the end in a mode that leads to the next lesson. */
  | { kind: 'finished'; shouldContinue: boolean };

/** Restricts playback to some sentences. A passage repeats; starred practice runs once. */
export type PracticeSelection = { kind: 'starred' } | { kind: 'passage'; range: TimeRange };

/** Until the next sample, the position is `positionMs` plus `rate` times the elapsed time. */
export interface PositionSample {
  positionMs: number;
  /** 0 while the position does not advance. */
  rate: number;
}
