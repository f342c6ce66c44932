import { setImmediate } from 'node:timers/promises';

/** Resolves after all pending promise callbacks have run, also under Jest's fake timers. */
export function flushPromises() {
  return setImmediate();
}

export class FakeClock {
  private elapsedMs = 0;
  private wallOriginMs = Date.parse('2027-01-01T12:00:00Z');
  private timers = [];

  getWallTimeMs = () => this.wallOriginMs + this.elapsedMs;

  getMonotonicTimeMs = () => this.elapsedMs;

  startTimer = (delayMs, callback, options?) => {
    const timer = {
      dueMs: this.elapsedMs + Math.max(0, delayMs),
      callback,
      keepProcessAwake: options?.keepProcessAwake ?? false,
    };
    this.timers.push(timer);
    // A zero delay only yields to the event loop, so it fires without `advanceTime`.
    if (delayMs <= 0) void setImmediate().then(() => this.fireTimer(timer));
    return () => this.removeTimer(timer);
  };

  get isKeepingProcessAwake() {
    return this.timers.some((timer) => timer.keepProcessAwake);
  }

  /** Fires due timers in order, and settles promises after each. */
  async advanceTime(durationMs) {
    const targetMs = this.elapsedMs + durationMs;
    await flushPromises();
    for (let timer = this.findDueTimer(targetMs); timer; timer = this.findDueTimer(targetMs)) {
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueMs);
      this.fireTimer(timer);
      await flushPromises();
    }
    this.elapsedMs = targetMs;
  }

  /** Changes the device's date without firing timers. */
  shiftWallTime(offsetMs) {
    this.wallOriginMs += offsetMs;
  }

  private findDueTimer(targetMs) {
    const dueTimers = this.timers.filter((timer) => timer.dueMs <= targetMs);
    return dueTimers.sort((left, right) => left.dueMs - right.dueMs)[0];
  }

  private fireTimer(timer) {
    if (!this.timers.includes(timer)) return;
    this.removeTimer(timer);
    timer.callback();
  }

  private removeTimer(timer) {
    this.timers = this.timers.filter((candidate) => candidate !== timer);
  }
}
