import { Platform } from 'react-native';

import { PlaybackSession } from '../../../modules/playback-session';
import { createEventEmitter } from '../../utils/eventEmitter';
import type { CancelTimer, Clock } from '../clock/Clock';
import type { NowPlayingInfo, RemoteCommand, RemoteControls } from './RemoteControls';

const REPEAT_DELAY_MS = 500;
/** The foreground service would otherwise run, with its notification, until a force stop. */
const PAUSED_SERVICE_TIMEOUT_MS = 30 * 60_000;

/**
 * The system's media controls, plus the foreground service on Android. Call it from the entry
 * point, because notifee's handlers have to exist before any component does.
 */
export function createNativeRemoteControls(
  clock: Clock,
  loadServiceModule = () => import('./createForegroundService'),
): RemoteControls {
  const commands = createEventEmitter<RemoteCommand>();
  PlaybackSession.addListener('onRemoteCommand', ({ command }) => commands.emitEvent(command));
  let cancelRepeat: CancelTimer | undefined;
  let cancelServiceTimeout: CancelTimer | undefined;

  // notifee is not linked on iOS, where importing it throws.
  const servicePromise =
    Platform.OS === 'android'
      ? loadServiceModule().then(({ createForegroundService }) =>
          createForegroundService(commands.emitEvent),
        )
      : null;

  function cancelTimers(): void {
    cancelRepeat?.();
    cancelServiceTimeout?.();
  }

  /**
   * Sends `info` twice, because expo-video reacts to the same change asynchronously. On iOS it
   * overwrites the title after a load and the rate after a pause. On Android it cancels the app's
   * notifications after a release.
   */
  function updateMediaControls(info: NowPlayingInfo): void {
    PlaybackSession.showNowPlaying(info).catch(console.warn);
    cancelRepeat = clock.startTimer(REPEAT_DELAY_MS, () => {
      const positionMs = info.positionMs + REPEAT_DELAY_MS * info.rate;
      PlaybackSession.showNowPlaying({ ...info, positionMs }).catch(console.warn);
    });
  }

  function clearNowPlaying(): void {
    cancelTimers();
    PlaybackSession.clearNowPlaying().catch(console.warn);
    servicePromise?.then((service) => service.clearNowPlaying()).catch(console.warn);
  }

  return {
    requestPermission: async () => (await servicePromise)?.requestPermission() ?? true,
    showNowPlaying(info) {
      cancelTimers();
      updateMediaControls(info);
      if (!servicePromise) return;
      servicePromise.then((service) => service.showNowPlaying(info)).catch(console.warn);
      if (!info.isPlaying) {
        cancelServiceTimeout = clock.startTimer(PAUSED_SERVICE_TIMEOUT_MS, clearNowPlaying);
      }
    },
    clearNowPlaying,
    addCommandListener: commands.addListener,
  };
}
