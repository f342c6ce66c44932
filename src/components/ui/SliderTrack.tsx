import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { clamp } from '../../utils/clamp';
import { createAdjustableProps } from './adjustableProps';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 4;

interface SliderTrackProps {
  label: string;
  valueText: string;
  /** The thumb's position in 0..1 while it is not being dragged. */
  fraction: DerivedValue<number>;
  onDrag: (fraction: number) => void;
  onRelease: (fraction: number) => void;
  /** The screen reader's adjustment. */
  onStep: (direction: 1 | -1) => void;
  isDisabled?: boolean;
}

/** A track and thumb that move on the UI thread. A tap or a horizontal drag sets the position. */
export function SliderTrack({
  label,
  valueText,
  fraction,
  onDrag,
  onRelease,
  onStep,
  isDisabled = false,
}: SliderTrackProps): ReactElement {
  const styles = useStyles();
  const travelWidth = useSharedValue(0);
  const dragFraction = useSharedValue<number | null>(null);

  function getFraction(x: number): number {
    'worklet';
    return clamp((x - THUMB_SIZE / 2) / Math.max(1, travelWidth.get()), 0, 1);
  }

  function finishDrag(releasedFraction: number): void {
    onRelease(releasedFraction);
    // The thumb stays under the finger until the owner has updated `fraction`.
    requestAnimationFrame(() => dragFraction.set(null));
  }

  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetX([-3, 3])
    .failOffsetY([-14, 14])
    .onUpdate((event) => {
      dragFraction.set(getFraction(event.x));
      scheduleOnRN(onDrag, getFraction(event.x));
    })
    .onEnd((event) => scheduleOnRN(finishDrag, getFraction(event.x)));
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .maxDistance(14)
    .onEnd((event) => scheduleOnRN(onRelease, getFraction(event.x)));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dragFraction.get() ?? fraction.get()) * travelWidth.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...createAdjustableProps(label, valueText, (direction) => {
          if (!isDisabled) onStep(direction);
        })}
        aria-disabled={isDisabled}
        onLayout={({ nativeEvent }) => travelWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={[styles.touchArea, isDisabled && styles.disabled]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, thumbStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  // The fill starts left of the track and slides in with the thumb.
  fill: {
    position: 'absolute',
    right: '100%',
    width: '100%',
    height: TRACK_HEIGHT,
    marginRight: -THUMB_SIZE / 2,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.thumb,
  },
}));
