import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { PositionSample } from '../domain/playback/types';
import { useStores } from './useStores';

/** Longer than the sampling interval, so that a late sample does not stall the motion. */
const EXTRAPOLATION_MS = 100;
/** A larger distance from the sample is a seek, which is not animated. */
const MAXIMUM_DRIFT_MS = 250;

/**
 * Returns the position in milliseconds, moving on the UI thread without rendering. `storeName`
 * selects the open item or the learner's recording.
 */
export function usePlaybackPosition(
  storeName: 'playback' | 'recording' = 'playback',
): SharedValue<number> {
  const { getPosition, addPositionListener } = useStores()[storeName].getState();
  const position = useSharedValue(getPosition().positionMs);

  useEffect(() => {
    let previousPositionMs = getPosition().positionMs;

    function followSample({ positionMs, rate }: PositionSample): void {
      const hasJumped = Math.abs(positionMs - previousPositionMs) > MAXIMUM_DRIFT_MS;
      previousPositionMs = positionMs;
      if (rate === 0 || hasJumped) position.set(positionMs);
      if (rate === 0) return;
      position.set(
        withTiming(positionMs + rate * EXTRAPOLATION_MS, {
          duration: EXTRAPOLATION_MS,
          easing: Easing.linear,
          // Reduced motion would jump to the target, which is ahead of the sound.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    followSample(getPosition());
    return addPositionListener(followSample);
  }, [addPositionListener, getPosition, position]);

  return position;
}
