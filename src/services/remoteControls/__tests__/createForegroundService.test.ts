import notifee, {
  AndroidForegroundServiceType,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

import { flushPromises } from '../../../test-utils/FakeClock';
import { createForegroundService } from '../createForegroundService';
import { NOW_PLAYING_INFO } from './nowPlayingInfo';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    registerForegroundService: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

/** Shows each update in turn and returns the notifications that reached notifee. */
async function showUpdates(...updates) {
  const service = createForegroundService(jest.fn());
  updates.forEach((update) => service.showNowPlaying({ ...NOW_PLAYING_INFO, ...update }));
  await flushPromises();
  return jest.mocked(notifee.displayNotification).mock.calls.map(([notification]) => notification);
}

test('the notification runs a media playback service and is public', async () => {
  const [notification] = await showUpdates({});

  expect(notification.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
    visibility: AndroidVisibility.PUBLIC,
  });
});

test.each([
  [true, ['Previous', 'Pause', 'Next']],
  [false, ['Previous', 'Play', 'Next']],
])('with isPlaying %s the actions are %j', async (isPlaying, expectedTitles) => {
  const [notification] = await showUpdates({ isPlaying });

  expect(notification.android.actions.map((action) => action.title)).toEqual(expectedTitles);
});

test('markup in a title stays text', async () => {
  const [notification] = await showUpdates({ title: 'Q&A <b>' });

  expect(notification.title).toBe('Q&amp;A &lt;b>');
});

test('a position change does not post the notification again', async () => {
  const notifications = await showUpdates({}, { positionMs: 31_000 });

  expect(notifications).toHaveLength(1);
});

test('a sentence stop keeps the service running', async () => {
  await showUpdates({}, { isPlaying: false, rate: 0 });

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('an update that Android refused is posted again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('Start not allowed'));

  const notifications = await showUpdates({}, {});

  expect(notifications).toHaveLength(2);
});

test('clearing stops the service only after the pending update', async () => {
  const callNames = [];
  jest.mocked(notifee.displayNotification).mockImplementation(() => callNames.push('display'));
  jest.mocked(notifee.stopForegroundService).mockImplementation(() => callNames.push('stop'));
  const service = createForegroundService(jest.fn());

  service.showNowPlaying(NOW_PLAYING_INFO);
  service.clearNowPlaying();
  await flushPromises();

  expect(callNames).toEqual(['display', 'stop']);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('%s delivers an action', async (method) => {
  const onCommand = jest.fn();
  createForegroundService(onCommand);
  const [handleEvent] = jest.mocked(notifee[method]).mock.calls[0];

  await handleEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'next' } } });

  expect(onCommand).toHaveBeenCalledWith('next');
});

test('a refused notification permission resolves to false', async () => {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  await expect(createForegroundService(jest.fn()).requestPermission()).resolves.toBe(false);
});

test('an unchanged notification is posted again after the permission is granted', async () => {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  const service = createForegroundService(jest.fn());
  service.showNowPlaying(NOW_PLAYING_INFO);
  await flushPromises();

  await service.requestPermission();
  service.showNowPlaying(NOW_PLAYING_INFO);
  await flushPromises();

  expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
});
