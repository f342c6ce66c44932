import { Platform } from 'react-native';

import { PlaybackSession } from '../../../modules/playback-session';
import { createEventEmitter } from '../../utils/eventEmitter';
import type { RemoteCommand, RemoteControls } from './RemoteControls';

/**
 * The system's media controls, plus the foreground service on Android. Call it from the entry
 * point, because notifee's handlers have to exist before any component does.
 */
export function createNativeRemoteControls(
  loadServiceModule = () => import('./createForegroundService'),
): RemoteControls {
  const commands = createEventEmitter<RemoteCommand>();
  PlaybackSession.addListener('onRemoteCommand', ({ command }) => commands.emitEvent(command));

  // notifee is not linked on iOS, where importing it throws.
  const servicePromise =
    Platform.OS === 'android'
      ? loadServiceModule().then(({ createForegroundService }) =>
          createForegroundService(commands.emitEvent),
        )
      : null;

  return {
    requestPermission: async () => (await servicePromise)?.requestPermission() ?? true,
    showNowPlaying(info) {
      PlaybackSession.showNowPlaying(info).catch(console.warn);
      servicePromise?.then((service) => service.showNowPlaying(info)).catch(console.warn);
    },
    clearNowPlaying() {
      PlaybackSession.clearNowPlaying().catch(console.warn);
      servicePromise?.then((service) => service.clearNowPlaying()).catch(console.warn);
    },
    addCommandListener: commands.addListener,
  };
}
