import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { AppState, Dimensions } from 'react-native';

import { createNativeDisplay } from '../createNativeDisplay';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => undefined),
  OrientationLock: { DEFAULT: 'DEFAULT', PORTRAIT_UP: 'PORTRAIT_UP', LANDSCAPE: 'LANDSCAPE' },
}));

const PHONE_SCREEN = { width: 390, height: 844 };
const TABLET_SCREEN = { width: 1180, height: 820 };

afterEach(() => jest.clearAllMocks());

function createDisplay(screen) {
  jest.spyOn(Dimensions, 'get').mockReturnValue(screen);
  return createNativeDisplay();
}

test('a phone starts in portrait', () => {
  createDisplay(PHONE_SCREEN);

  expect(lockAsync).toHaveBeenLastCalledWith('PORTRAIT_UP');
});

test('a tablet rotates freely', () => {
  createDisplay(TABLET_SCREEN);

  expect(lockAsync).toHaveBeenLastCalledWith('DEFAULT');
});

test.each([
  ['landscape', 'LANDSCAPE'],
  ['none', 'DEFAULT'],
])('the lock %s is the native lock %s', (lock, expectedNativeLock) => {
  createDisplay(PHONE_SCREEN).setOrientationLock(lock);

  expect(lockAsync).toHaveBeenLastCalledWith(expectedNativeLock);
});

test('the current lock is applied again in the foreground', () => {
  createDisplay(PHONE_SCREEN).setOrientationLock('landscape');
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.calls[0];
  jest.mocked(lockAsync).mockClear();

  handleAppState('active');

  expect(lockAsync).toHaveBeenCalledWith('LANDSCAPE');
});

test('keep awake is released under the tag that acquired it', () => {
  const display = createDisplay(PHONE_SCREEN);

  display.setKeepAwake(true);
  display.setKeepAwake(false);

  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0];
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
