import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OrientationLock } from '../../src/services/display/Display';
import type { NowPlayingInfo } from '../../src/services/remoteControls/RemoteControls';
import type { Services } from '../../src/services/Services';

/** What the app has requested from the system. */
interface DeviceState {
  nowPlaying: NowPlayingInfo | null;
  /** Null while the system's level applies. */
  brightness: number | null;
  orientationLock: OrientationLock;
  isKeepAwakeEnabled: boolean;
  systemSettingsOpenCount: number;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    nowPlaying: null,
    brightness: null,
    orientationLock: 'portrait',
    isKeepAwakeEnabled: false,
    systemSettingsOpenCount: 0,
  }));
}

/** Wraps `services` so that requests to the system are also recorded in `device`. */
export function observeDevice(services: Services, device: DeviceStore): Services {
  const { brightness, display, remoteControls } = services;
  return {
    ...services,
    brightness: {
      ...brightness,
      setBrightness(level) {
        device.setState({ brightness: level });
        brightness.setBrightness(level);
      },
      restoreBrightness() {
        device.setState({ brightness: null });
        brightness.restoreBrightness();
      },
    },
    display: {
      ...display,
      setOrientationLock(orientationLock) {
        device.setState({ orientationLock });
        display.setOrientationLock(orientationLock);
      },
      setKeepAwake(isEnabled) {
        device.setState({ isKeepAwakeEnabled: isEnabled });
        display.setKeepAwake(isEnabled);
      },
    },
    remoteControls: {
      ...remoteControls,
      showNowPlaying(nowPlaying) {
        device.setState({ nowPlaying });
        remoteControls.showNowPlaying(nowPlaying);
      },
      clearNowPlaying() {
        device.setState({ nowPlaying: null });
        remoteControls.clearNowPlaying();
      },
    },
    openSystemSettings() {
      device.setState((state) => ({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 }));
      services.openSystemSettings();
    },
  };
}
