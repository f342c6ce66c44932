import { createEventEmitter } from '../utils/eventEmitter';

/** The ways in which real players misbehave. Zero turns a delay off. */
export function createPlayerFaults() {
  return {
    loadDelayMs: 0,
    /** Until a seek completes, a playing player continues from the old position. */
    seekDelayMs: 0,
    /** For this long after a seek, `getPositionMs` returns the position from before it. */
    stalePositionMs: 0,
    eventDelayMs: 0,
    /** How far the position still moves after a pause. */
    pauseOvershootMs: 0,
    /** How much earlier than its stated duration the media ends. */
    earlyEndMs: 0,
    startsAfterSeek: false,
    rejectsSource: false,
  };
}

/** A `MediaPlayer` whose position follows the fake clock. */
export class FakeMediaPlayer {
  uri = null;
  isPlaying = false;
  isReleased = false;
  rate = 1;
  volume = 1;
  seekTargetsMs = [];
  private completedSpans = [];
  private spanStartMs = 0;
  private spanStartTimeMs = 0;
  private durationMs = 0;
  private staleReport = null;
  private cancelEndTimer = () => {};
  private events = createEventEmitter();

  constructor(
    readonly mediaType,
    private clock,
    private fileSystem,
    private faults,
  ) {}

  /** The real position, whatever `getPositionMs` reports. */
  get positionMs() {
    const elapsedMs = this.isPlaying ? this.clock.getMonotonicTimeMs() - this.spanStartTimeMs : 0;
    return Math.min(this.durationMs, this.spanStartMs + elapsedMs * this.rate);
  }

  /** Everything that has been audible, as `{ startMs, endMs, rate }` in whole milliseconds. */
  get heardSpans() {
    return [...this.completedSpans, this.getCurrentSpan()].filter(
      (span) => span.endMs > span.startMs,
    );
  }

  addListener = this.events.addListener;

  async loadSource(uri) {
    await this.waitFor(this.faults.loadDelayMs);
    const media = this.fileSystem.files.get(uri)?.media;
    if (!media || this.faults.rejectsSource || this.isReleased) {
      throw new Error(`Cannot load ${uri}`);
    }
    this.uri = uri;
    this.durationMs = media.durationMs - this.faults.earlyEndMs;
  }

  startPlayback() {
    this.setPlaying(true);
  }

  pausePlayback() {
    const overshootMs = this.isPlaying ? this.faults.pauseOvershootMs : 0;
    this.setPlaying(false);
    this.spanStartMs += overshootMs;
  }

  async seekToPosition(positionMs) {
    this.seekTargetsMs.push(positionMs);
    await this.waitFor(this.faults.seekDelayMs);
    if (this.isReleased) return;
    const untilTimeMs = this.clock.getMonotonicTimeMs() + this.faults.stalePositionMs;
    this.staleReport = { positionMs: this.getPositionMs(), untilTimeMs };
    this.jumpToPosition(positionMs);
    if (this.faults.startsAfterSeek) this.setPlaying(true);
  }

  setRate(rate) {
    this.applyChange(() => (this.rate = rate));
  }

  setVolume(volume) {
    this.applyChange(() => (this.volume = volume));
  }

  getPositionMs() {
    this.assertNotReleased();
    const isStale = this.clock.getMonotonicTimeMs() < this.staleReport?.untilTimeMs;
    return isStale ? this.staleReport.positionMs : this.positionMs;
  }

  release() {
    this.applyChange(() => (this.isPlaying = false));
    this.isReleased = true;
  }

  /** Also what a headset button or the system does behind the controller's back. */
  setPlaying(isPlaying) {
    if (isPlaying === this.isPlaying) return this.assertNotReleased();
    this.applyChange(() => (this.isPlaying = isPlaying));
    void this.reportEvent({ type: 'playingChanged', isPlaying });
  }

  jumpToPosition(positionMs) {
    this.applyChange(() => (this.spanStartMs = positionMs));
  }

  async reportEvent(event) {
    await this.waitFor(this.faults.eventDelayMs);
    if (!this.isReleased) this.events.emitEvent(event);
  }

  private getCurrentSpan() {
    const { spanStartMs, positionMs, rate } = this;
    return { startMs: Math.round(spanStartMs), endMs: Math.round(positionMs), rate };
  }

  private applyChange(change) {
    this.assertNotReleased();
    this.completedSpans.push(this.getCurrentSpan());
    this.spanStartMs = this.positionMs;
    this.spanStartTimeMs = this.clock.getMonotonicTimeMs();
    change();
    this.cancelEndTimer();
    if (!this.isPlaying) return;
    const remainingMs = Math.max(0.001, (this.durationMs - this.spanStartMs) / this.rate);
    this.cancelEndTimer = this.clock.startTimer(remainingMs, () => {
      this.applyChange(() => (this.isPlaying = false));
      void this.reportEvent({ type: 'ended' });
    });
  }

  private async waitFor(delayMs) {
    if (delayMs > 0) await new Promise((resolve) => this.clock.startTimer(delayMs, resolve));
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('A released player was called');
  }
}
