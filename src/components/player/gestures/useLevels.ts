import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { clamp } from '../../../utils/clamp';
import type { LevelKind } from './GestureArea';

/** Some Android phones turn the backlight off at zero. */
const MIN_BRIGHTNESS = 0.02;

interface Levels {
  /** The level that was adjusted last, in 0..1. */
  shownLevel: SharedValue<number>;
  adjustLevel: (kind: LevelKind, change: number) => Promise<void>;
}

/** Adjusts brightness and volume. The brightness is restored on leaving the screen or the app. */
export function useLevels(): Levels {
  const { appLifecycle, brightness } = useServices();
  const { playback } = useStores();
  const shownLevel = useSharedValue(0);
  /** Null while the system's level applies. A promise, because the first level is read from it. */
  const brightnessLevelRef = useRef<Promise<number> | null>(null);

  useFocusEffect(
    useCallback(() => {
      function restoreBrightness(): void {
        void brightnessLevelRef.current?.then(() => brightness.restoreBrightness());
        brightnessLevelRef.current = null;
      }
      const unsubscribe = appLifecycle.addListener((visibility) => {
        if (visibility === 'background') restoreBrightness();
      });
      return () => {
        unsubscribe();
        restoreBrightness();
      };
    }, [appLifecycle, brightness]),
  );

  function adjustBrightness(change: number): Promise<number> {
    const previousLevel = brightnessLevelRef.current ?? brightness.getBrightness();
    brightnessLevelRef.current = previousLevel.then((level) => {
      const newLevel = clamp(level + change, MIN_BRIGHTNESS, 1);
      brightness.setBrightness(newLevel);
      return newLevel;
    });
    return brightnessLevelRef.current;
  }

  function adjustVolume(change: number): number {
    const { volume, setVolume } = playback.getState();
    const newLevel = clamp(volume + change, 0, 1);
    setVolume(newLevel);
    return newLevel;
  }

  return {
    shownLevel,
    async adjustLevel(kind, change) {
      shownLevel.set(kind === 'brightness' ? await adjustBrightness(change) : adjustVolume(change));
    },
  };
}
