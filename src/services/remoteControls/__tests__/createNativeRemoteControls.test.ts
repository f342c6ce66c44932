import { Platform } from 'react-native';

import { PlaybackSession } from '../../../../modules/playback-session';
import { flushPromises, FakeClock } from '../../../test-utils/FakeClock';
import { createNativeRemoteControls } from '../createNativeRemoteControls';
import { NOW_PLAYING_INFO } from './nowPlayingInfo';

jest.mock('../../../../modules/playback-session', () => ({
  PlaybackSession: {
    ...jest.requireActual('../../../test-utils/createNativeEmitter').createNativeEmitter(),
    showNowPlaying: jest.fn(async () => undefined),
    clearNowPlaying: jest.fn(async () => undefined),
  },
}));

const MINUTE_MS = 60_000;
const PAUSED_INFO = { ...NOW_PLAYING_INFO, isPlaying: false, rate: 0 };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function createAndroidFixture() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const clock = new FakeClock();
  const service = { showNowPlaying: jest.fn(), clearNowPlaying: jest.fn() };
  const loadServiceModule = async () => ({ createForegroundService: () => service });
  return { clock, service, controls: createNativeRemoteControls(clock, loadServiceModule) };
}

function getShownValues(fieldName) {
  return jest.mocked(PlaybackSession.showNowPlaying).mock.calls.map(([info]) => info[fieldName]);
}

test('iOS shows Now Playing without loading notifee', () => {
  const loadServiceModule = jest.fn();

  createNativeRemoteControls(new FakeClock(), loadServiceModule).showNowPlaying(NOW_PLAYING_INFO);

  expect(PlaybackSession.showNowPlaying).toHaveBeenCalledWith(NOW_PLAYING_INFO);
  expect(loadServiceModule).not.toHaveBeenCalled();
});

test('iOS needs no permission', async () => {
  await expect(createNativeRemoteControls(new FakeClock()).requestPermission()).resolves.toBe(true);
});

test('a command from the media controls reaches the listener', () => {
  const listener = jest.fn();
  createNativeRemoteControls(new FakeClock()).addCommandListener(listener);

  PlaybackSession.emitEvent('onRemoteCommand', { command: 'next' });

  expect(listener).toHaveBeenCalledWith('next');
});

test('an update is repeated with the position that playback has reached', async () => {
  const clock = new FakeClock();
  createNativeRemoteControls(clock).showNowPlaying({ ...NOW_PLAYING_INFO, rate: 0.5 });

  await clock.advanceTime(500);

  expect(getShownValues('positionMs')).toEqual([30_000, 30_250]);
});

test('only the latest update is repeated', async () => {
  const clock = new FakeClock();
  const controls = createNativeRemoteControls(clock);
  controls.showNowPlaying({ ...NOW_PLAYING_INFO, title: 'Lesson 3' });
  controls.showNowPlaying({ ...NOW_PLAYING_INFO, title: 'Lesson 4' });

  await clock.advanceTime(MINUTE_MS);

  expect(getShownValues('title')).toEqual(['Lesson 3', 'Lesson 4', 'Lesson 4']);
});

test('cleared controls are not shown again', async () => {
  const clock = new FakeClock();
  const controls = createNativeRemoteControls(clock);
  controls.showNowPlaying(NOW_PLAYING_INFO);

  controls.clearNowPlaying();
  await clock.advanceTime(MINUTE_MS);

  expect(PlaybackSession.showNowPlaying).toHaveBeenCalledTimes(1);
});

test('iOS keeps the controls of a paused item', async () => {
  const clock = new FakeClock();
  createNativeRemoteControls(clock).showNowPlaying(PAUSED_INFO);

  await clock.advanceTime(60 * MINUTE_MS);

  expect(PlaybackSession.clearNowPlaying).not.toHaveBeenCalled();
});

test('Android passes an update made during startup to the foreground service', async () => {
  const { controls, service } = createAndroidFixture();

  controls.showNowPlaying(NOW_PLAYING_INFO);
  await flushPromises();

  expect(service.showNowPlaying).toHaveBeenCalledWith(NOW_PLAYING_INFO);
});

test('Android removes the service and the controls after a pause of 30 minutes', async () => {
  const { clock, controls, service } = createAndroidFixture();
  controls.showNowPlaying(PAUSED_INFO);

  await clock.advanceTime(30 * MINUTE_MS);

  expect(service.clearNowPlaying).toHaveBeenCalledTimes(1);
  expect(PlaybackSession.clearNowPlaying).toHaveBeenCalledTimes(1);
});

test('Android keeps the service when playback resumes before the timeout', async () => {
  const { clock, controls, service } = createAndroidFixture();
  controls.showNowPlaying(PAUSED_INFO);
  await clock.advanceTime(29 * MINUTE_MS);

  controls.showNowPlaying(NOW_PLAYING_INFO);
  await clock.advanceTime(60 * MINUTE_MS);

  expect(service.clearNowPlaying).not.toHaveBeenCalled();
});
