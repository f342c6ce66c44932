import { Platform } from 'react-native';

import { PlaybackSession } from '../../../../modules/playback-session';
import { waitForPendingPromises } from '../../../test-utils/createNativeEmitter';
import { createNativeRemoteControls } from '../createNativeRemoteControls';
import { NOW_PLAYING_INFO } from './nowPlayingInfo';

jest.mock('../../../../modules/playback-session', () => ({
  PlaybackSession: {
    ...jest.requireActual('../../../test-utils/createNativeEmitter').createNativeEmitter(),
    showNowPlaying: jest.fn(async () => undefined),
  },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('iOS shows Now Playing without loading notifee', () => {
  const loadServiceModule = jest.fn();

  createNativeRemoteControls(loadServiceModule).showNowPlaying(NOW_PLAYING_INFO);

  expect(PlaybackSession.showNowPlaying).toHaveBeenCalledWith(NOW_PLAYING_INFO);
  expect(loadServiceModule).not.toHaveBeenCalled();
});

test('iOS needs no permission', async () => {
  await expect(createNativeRemoteControls().requestPermission()).resolves.toBe(true);
});

test('a command from the media controls reaches the listener', () => {
  const listener = jest.fn();
  createNativeRemoteControls().addCommandListener(listener);

  PlaybackSession.emitEvent('onRemoteCommand', { command: 'next' });

  expect(listener).toHaveBeenCalledWith('next');
});

test('Android passes an update made during startup to the foreground service', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const service = { showNowPlaying: jest.fn() };
  const loadServiceModule = async () => ({ createForegroundService: () => service });

  createNativeRemoteControls(loadServiceModule).showNowPlaying(NOW_PLAYING_INFO);
  await waitForPendingPromises();

  expect(service.showNowPlaying).toHaveBeenCalledWith(NOW_PLAYING_INFO);
});
