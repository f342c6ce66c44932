import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { TimeRange, Waveform } from '../../domain/segmentation/types';
import { computeBarLevels, computeBarPeaks } from '../../domain/waveform/barLevels';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ColorName } from '../../theme/colors';
import { clamp } from '../../utils/clamp';
import { WaveformBars } from './WaveformBars';

const FLAT_WAVEFORM: Waveform = { bucketMs: 20, peaks: new Uint8Array(0) };

interface ProgressWaveformProps {
  /** Null draws a flat line. */
  waveform: Waveform | null;
  range: TimeRange;
  /** Bars before this media time are filled. */
  positionMs: DerivedValue<number>;
  height: number;
  barPitch?: number;
  fillColor?: ColorName;
}

/** The waveform of `range` across the available width. It fills on the UI thread. */
export function ProgressWaveform({
  waveform,
  range: { startMs, endMs },
  positionMs,
  height,
  barPitch = 5,
  fillColor = 'accent',
}: ProgressWaveformProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const barCount = Math.floor(width / barPitch);
  const levels = useMemo(
    () =>
      computeBarLevels(computeBarPeaks(waveform ?? FLAT_WAVEFORM, { startMs, endMs }, barCount)),
    [waveform, startMs, endMs, barCount],
  );

  function getUnfilledWidth(timeMs: number): number {
    'worklet';
    return width * (1 - clamp((timeMs - startMs) / Math.max(1, endMs - startMs), 0, 1));
  }

  // The clip slides in from the left while its content slides the other way and so stands still.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -getUnfilledWidth(positionMs.get()) }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getUnfilledWidth(positionMs.get()) }],
  }));

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.container, { height }]}>
      <View style={StyleSheet.absoluteFill}>
        <WaveformBars levels={levels} width={width} height={height} color="waveformInactive" />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.container, clipStyle]}>
        <Animated.View style={contentStyle}>
          <WaveformBars levels={levels} width={width} height={height} color={fillColor} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
