import { PlaybackSession } from '../../../modules/playback-session';
import type { Clock } from './Clock';

/** Runs its timers natively, because Android suspends JavaScript timers in the background. */
export function createNativeClock(): Clock {
  const callbacksByTimerId = new Map<number, () => void>();
  let lastTimerId = 0;

  PlaybackSession.addListener('onTimerFired', ({ timerId }) => {
    // The callback is missing when the timer was cancelled while its event was in transit.
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    startTimer(delayMs, callback, options) {
      lastTimerId += 1;
      const timerId = lastTimerId;
      callbacksByTimerId.set(timerId, callback);
      PlaybackSession.startTimer(timerId, Math.max(0, delayMs), options?.keepProcessAwake ?? false);
      return () => {
        if (callbacksByTimerId.delete(timerId)) PlaybackSession.cancelTimer(timerId);
      };
    },
  };
}
