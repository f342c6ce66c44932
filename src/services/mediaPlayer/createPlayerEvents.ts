import { createEventEmitter, type EventEmitter } from '../../utils/eventEmitter';
import type { MediaPlayerEvent } from './MediaPlayer';

const END_TOLERANCE_SECONDS = 0.05;

interface PlayerEvents extends EventEmitter<MediaPlayerEvent> {
  /** Settles at the next `reportLoaded`, `reportFailure` or `cancelLoad`. */
  waitForLoad(): Promise<void>;
  isLoading(): boolean;
  reportLoaded(): void;
  /** Rejects the pending load if there is one, and otherwise emits `failed`. */
  reportFailure(message: string): void;
  cancelLoad(): void;
}

/** The events of a `MediaPlayer` and the promise of its pending load. */
export function createPlayerEvents(): PlayerEvents {
  const emitter = createEventEmitter<MediaPlayerEvent>();
  let pendingLoad: { resolve(): void; reject(error: Error): void } | null = null;

  function rejectLoad(message: string): void {
    pendingLoad?.reject(new Error(message));
    pendingLoad = null;
  }

  return {
    ...emitter,
    waitForLoad: () =>
      new Promise((resolve, reject) => {
        pendingLoad = { resolve, reject };
      }),
    isLoading: () => pendingLoad !== null,
    reportLoaded() {
      pendingLoad?.resolve();
      pendingLoad = null;
    },
    reportFailure(message) {
      if (pendingLoad) rejectLoad(message);
      else emitter.emitEvent({ type: 'failed', message });
    },
    cancelLoad: () => rejectLoad('The source was released before it finished loading.'),
  };
}

/** A native player can report its stop at the end of the source before it reports the end. */
export function isAtEnd(player: { currentTime: number; duration: number }): boolean {
  return player.duration > 0 && player.duration - player.currentTime < END_TOLERANCE_SECONDS;
}
