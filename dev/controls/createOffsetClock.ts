import type { CancelTimer, Clock, TimerOptions } from '../../src/services/clock/Clock';
import type { KeyValueStore } from '../../src/services/keyValueStore/KeyValueStore';

const OFFSET_KEY = 'dev.clockOffsetMs';

interface PendingTimer {
  deadlineMs: number;
  callback: () => void;
  options?: TimerOptions;
  cancelBaseTimer?: CancelTimer;
}

export interface OffsetClock extends Clock {
  /** Moves the wall time forward, persistently, and shortens each pending timer by `durationMs`. */
  advanceClock(durationMs: number): Promise<void>;
}

export async function createOffsetClock(
  baseClock: Clock,
  storage: KeyValueStore,
): Promise<OffsetClock> {
  let offsetMs = Number(await storage.getItem(OFFSET_KEY));
  const pendingTimers = new Set<PendingTimer>();

  function scheduleTimer(timer: PendingTimer, delayMs: number): void {
    timer.cancelBaseTimer?.();
    timer.deadlineMs = baseClock.getMonotonicTimeMs() + delayMs;
    const fireTimer = (): void => {
      pendingTimers.delete(timer);
      timer.callback();
    };
    timer.cancelBaseTimer = baseClock.startTimer(Math.max(0, delayMs), fireTimer, timer.options);
  }

  return {
    getWallTimeMs: () => baseClock.getWallTimeMs() + offsetMs,
    getMonotonicTimeMs: () => baseClock.getMonotonicTimeMs(),
    startTimer(delayMs, callback, options) {
      const timer: PendingTimer = { deadlineMs: 0, callback, options };
      pendingTimers.add(timer);
      scheduleTimer(timer, delayMs);
      return () => {
        pendingTimers.delete(timer);
        timer.cancelBaseTimer?.();
      };
    },
    async advanceClock(durationMs) {
      offsetMs += durationMs;
      const advancedTimeMs = baseClock.getMonotonicTimeMs() + durationMs;
      [...pendingTimers]
        .sort((first, second) => first.deadlineMs - second.deadlineMs)
        .forEach((timer) => scheduleTimer(timer, timer.deadlineMs - advancedTimeMs));
      await storage.setItem(OFFSET_KEY, String(offsetMs));
    },
  };
}
