export type CancelTimer = () => void;

export interface TimerOptions {
  /** Keeps the process running until the timer fires. Required while no audio is playing. */
  keepProcessAwake: boolean;
}

/** Time, and one-shot timers that also fire while the screen is locked. */
export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin, for measuring durations. */
  getMonotonicTimeMs(): number;
  startTimer(delayMs: number, callback: () => void, options?: TimerOptions): CancelTimer;
}
