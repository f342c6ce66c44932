import type { Clock } from '../services/clock/Clock';

/** Lets due timers, such as a sentence stop, run between slices of long work. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.startTimer(0, resolve));
}
