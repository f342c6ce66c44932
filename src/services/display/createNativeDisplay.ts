import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock as NativeLock } from 'expo-screen-orientation';
import { AppState, Dimensions } from 'react-native';

import type { Display, OrientationLock } from './Display';

const KEEP_AWAKE_TAG = 'player';
const TABLET_MIN_SIDE_LENGTH = 600;

function getNativeLock(lock: OrientationLock): NativeLock {
  if (lock === 'landscape') return NativeLock.LANDSCAPE;
  const { width, height } = Dimensions.get('screen');
  // Every screen fits a tablet in either orientation.
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE_LENGTH;
  return lock === 'portrait' && !isTablet ? NativeLock.PORTRAIT_UP : NativeLock.DEFAULT;
}

export function createNativeDisplay(): Display {
  let orientationLock: OrientationLock = 'portrait';

  function applyOrientationLock(): void {
    // Android rejects the call while the app has no activity; the next foreground repeats it.
    lockAsync(getNativeLock(orientationLock)).catch(() => undefined);
  }

  applyOrientationLock();
  // The foreground service can outlive the activity, and a new activity starts unlocked.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') applyOrientationLock();
  });

  return {
    setOrientationLock(lock) {
      orientationLock = lock;
      applyOrientationLock();
    },
    setKeepAwake(isEnabled) {
      const update = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      update(KEEP_AWAKE_TAG).catch(console.warn);
    },
  };
}
