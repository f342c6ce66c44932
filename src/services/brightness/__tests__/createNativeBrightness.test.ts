import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { flushPromises } from '../../../test-utils/FakeClock';
import { createNativeBrightness } from '../createNativeBrightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const ORIGINAL_LEVEL = 0.4;

afterEach(() => jest.clearAllMocks());

function createFixture(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const device = { level: ORIGINAL_LEVEL };
  jest.mocked(getBrightnessAsync).mockImplementation(async () => device.level);
  jest.mocked(setBrightnessAsync).mockImplementation(async (level) => {
    device.level = level;
  });
  jest.mocked(restoreSystemBrightnessAsync).mockResolvedValue();
  return { brightness: createNativeBrightness(), device };
}

test('iOS applies the last of several levels', async () => {
  const { brightness } = createFixture('ios');

  brightness.setBrightness(0.8);
  brightness.setBrightness(0.9);

  await expect(brightness.getBrightness()).resolves.toBe(0.9);
});

test('iOS restores the level from before the first change', async () => {
  const { brightness, device } = createFixture('ios');
  brightness.setBrightness(0.8);
  brightness.setBrightness(0.9);

  brightness.restoreBrightness();
  await flushPromises();

  expect(device.level).toBe(ORIGINAL_LEVEL);
});

test('iOS restores the level when the app becomes inactive', async () => {
  const { brightness, device } = createFixture('ios');
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.calls[0];
  brightness.setBrightness(0.8);

  handleAppState('inactive');
  await flushPromises();

  expect(device.level).toBe(ORIGINAL_LEVEL);
});

test('iOS leaves an unchanged level alone', async () => {
  createFixture('ios').brightness.restoreBrightness();
  await flushPromises();

  expect(setBrightnessAsync).not.toHaveBeenCalled();
});

test('Android returns its window to the system level', () => {
  createFixture('android').brightness.restoreBrightness();

  expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
});

test('Android assumes half brightness when the system does not report a level', async () => {
  const { brightness } = createFixture('android');
  jest.mocked(getBrightnessAsync).mockRejectedValue(new Error('Setting not found'));

  await expect(brightness.getBrightness()).resolves.toBe(0.5);
});
