import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import type { Brightness } from './Brightness';

/** Android phones with adaptive brightness can refuse to report their level. */
const ASSUMED_LEVEL = 0.5;

/** On Android the level belongs to the app's window. */
function createWindowBrightness(): Brightness {
  return {
    getBrightness: () => getBrightnessAsync().catch(() => ASSUMED_LEVEL),
    setBrightness(level) {
      setBrightnessAsync(level).catch(console.warn);
    },
    restoreBrightness() {
      restoreSystemBrightnessAsync().catch(console.warn);
    },
  };
}

/** On iOS the level belongs to the device and outlasts the app, so the original is put back. */
function createDeviceBrightness(): Brightness {
  let originalLevel: number | null = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation).catch(console.warn);
  }

  function restoreBrightness(): void {
    enqueueOperation(async () => {
      if (originalLevel !== null) await setBrightnessAsync(originalLevel);
      originalLevel = null;
    });
  }

  // iOS ignores the call from a background app, so 'inactive' is the last chance.
  AppState.addEventListener('change', (status) => {
    if (status !== 'active') restoreBrightness();
  });

  return {
    getBrightness: () => lastOperation.then(() => getBrightnessAsync()),
    setBrightness(level) {
      enqueueOperation(async () => {
        originalLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(level);
      });
    },
    restoreBrightness,
  };
}

export function createNativeBrightness(): Brightness {
  return Platform.OS === 'ios' ? createDeviceBrightness() : createWindowBrightness();
}
