import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type { NowPlayingInfo, RemoteCommand, RemoteControls } from './RemoteControls';

/** Also the channel of the media controls in modules/playback-session. */
const CHANNEL_ID = 'playback';
const ACTION_COMMANDS = ['previous', 'play', 'pause', 'next'] as const;

function buildNotification({ title, subtitle, isPlaying, labels }: NowPlayingInfo): Notification {
  const commands = ['previous', isPlaying ? 'pause' : 'play', 'next'] as const;
  return {
    id: 'playback',
    title: escapeHtml(title),
    body: escapeHtml(subtitle),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
      category: AndroidCategory.TRANSPORT,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: commands.map((command) => ({
        title: labels[command],
        pressAction: { id: command },
      })),
    },
  };
}

/** notifee parses the title and the body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** The Android foreground service, which keeps the process alive on a locked phone. */
export function createForegroundService(
  onCommand: (command: RemoteCommand) => void,
): Omit<RemoteControls, 'addCommandListener'> {
  let isServiceRunning = false;
  /** The serialized notification on screen, or null. */
  let displayedContent: string | null = null;
  let lastOperation = Promise.resolve();

  /** notifee builds notifications on a thread pool, so a stop could overtake an update. */
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation).catch(console.warn);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const command = ACTION_COMMANDS.find((candidate) => candidate === detail.pressAction?.id);
    if (type === EventType.ACTION_PRESS && command) onCommand(command);
  }

  // The service runs while this promise is pending, that is, until `stopForegroundService`.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      // Android hid whatever was posted before the permission was granted.
      displayedContent = null;
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },
    showNowPlaying(info) {
      enqueueOperation(async () => {
        const notification = buildNotification(info);
        const content = JSON.stringify(notification);
        // Android drops the updates of an app that posts too many.
        if (content === displayedContent) return;
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: info.labels.channelName,
          importance: AndroidImportance.LOW,
          visibility: AndroidVisibility.PUBLIC,
        });
        await notifee.displayNotification(notification);
        isServiceRunning = true;
        displayedContent = content;
      });
    },
    clearNowPlaying() {
      enqueueOperation(async () => {
        if (!isServiceRunning) return;
        isServiceRunning = false;
        displayedContent = null;
        await notifee.stopForegroundService();
      });
    },
  };
}
