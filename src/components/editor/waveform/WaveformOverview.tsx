import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Waveform } from '../../../domain/segmentation/types';
import { computeBarLevels, computeBarPeaks } from '../../../domain/waveform/barLevels';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { WaveformBars } from '../../ui/WaveformBars';
import { clampStart } from './projection';
import type { Viewport } from './useViewport';

export const OVERVIEW_HEIGHT = MIN_TOUCH_SIZE;
const SIDE_PADDING = 12;
const BAR_PITCH = 3;
const BARS_HEIGHT = 24;
const MIN_WINDOW_WIDTH = 14;

interface WaveformOverviewProps {
  waveform: Waveform;
  durationMs: number;
  viewport: Viewport;
  width: number;
  onSeek: (timeMs: number) => void;
}

/** The whole track, with a frame around the visible window. A tap or a drag moves both there. */
export function WaveformOverview({
  waveform,
  durationMs,
  viewport: { startMs, spanMs },
  width,
  onSeek,
}: WaveformOverviewProps): ReactElement {
  const styles = useStyles();
  const trackWidth = width - 2 * SIDE_PADDING;
  const levels = useMemo(() => {
    const barCount = Math.floor(trackWidth / BAR_PITCH);
    return computeBarLevels(computeBarPeaks(waveform, { startMs: 0, endMs: durationMs }, barCount));
  }, [waveform, durationMs, trackWidth]);

  function centerWindow(x: number): number {
    'worklet';
    const timeMs = Math.round(clamp((x - SIDE_PADDING) / trackWidth, 0, 1) * durationMs);
    startMs.set(clampStart(timeMs - spanMs.get() / 2, spanMs.get(), durationMs));
    return timeMs;
  }

  function finishGesture(event: { x: number }, isCompleted: boolean): void {
    'worklet';
    if (isCompleted) scheduleOnRN(onSeek, centerWindow(event.x));
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onUpdate((event) => centerWindow(event.x))
    .onEnd(finishGesture);
  const tap = Gesture.Tap().maxDistance(8).onEnd(finishGesture);

  const windowWidth = useDerivedValue(() =>
    clamp((spanMs.get() / durationMs) * trackWidth, MIN_WINDOW_WIDTH, trackWidth + SIDE_PADDING),
  );
  // Separate from the position, so that a pan changes only a transform.
  const widthStyle = useAnimatedStyle(() => ({ width: windowWidth.get() }));
  const positionStyle = useAnimatedStyle(() => {
    const centerFraction = Math.min(1, (startMs.get() + spanMs.get() / 2) / durationMs);
    const x = SIDE_PADDING + centerFraction * trackWidth - windowWidth.get() / 2;
    return { transform: [{ translateX: clamp(x, 0, width - windowWidth.get()) }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View aria-hidden testID="waveform-overview" style={styles.strip}>
        <WaveformBars
          levels={levels}
          width={trackWidth}
          height={BARS_HEIGHT}
          color="waveformInactive"
        />
        <Animated.View style={[styles.window, widthStyle, positionStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: {
    height: OVERVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  window: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
}));
