import { createStore } from 'zustand/vanilla';

import { snapToRange } from '../../domain/numericRange';
import { SLEEP_TIMER_MINUTES_RANGE } from '../../domain/playback/sleepTimer';
import type { CancelTimer, Clock } from '../../services/clock/Clock';
import type { PlaybackController } from './playbackController';
import type { SleepTimerState, SleepTimerStore } from './types';

const MINUTE_MS = 60_000;

export function createSleepTimerStore(
  clock: Clock,
  controller: PlaybackController,
): SleepTimerStore {
  let cancelTimer: CancelTimer | undefined;

  const store = createStore<SleepTimerState>((set) => ({
    endsAtMs: null,
    durationMinutes: null,
    startSleepTimer(requestedMinutes) {
      const durationMinutes = snapToRange(requestedMinutes, SLEEP_TIMER_MINUTES_RANGE);
      set({ durationMinutes, endsAtMs: clock.getWallTimeMs() + durationMinutes * MINUTE_MS });
      scheduleCheck();
    },
    cancelSleepTimer() {
      cancelTimer?.();
      set({ endsAtMs: null, durationMinutes: null });
    },
  }));

  function checkExpiry(): void {
    const { endsAtMs, cancelSleepTimer } = store.getState();
    if (endsAtMs === null || clock.getWallTimeMs() < endsAtMs) return;
    cancelSleepTimer();
    controller.dispatchEvent({ type: 'pauseRequested' });
  }

  /** Covers the times without polling: a countdown, a load and a pause. */
  function scheduleCheck(): void {
    cancelTimer?.();
    const { endsAtMs } = store.getState();
    if (endsAtMs === null) return;
    cancelTimer = clock.startTimer(endsAtMs - clock.getWallTimeMs(), () => {
      checkExpiry();
      scheduleCheck();
    });
  }

  controller.addBeforeEventListener(checkExpiry);
  return store;
}
