import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../../theme/metrics';
import { getSwipeDirection, type SwipeDirection } from './swipeDirection';

const TAP_MAX_DISTANCE = 14;
const DOUBLE_TAP_MAX_DELAY_MS = 250;
const LONG_PRESS_DURATION_MS = 400;
const PAN_OFFSETS: [number, number] = [-16, 16];
/** Drags that start this close to a side belong to the system's back gesture. */
const SYSTEM_EDGE_WIDTH = 24;
/** The vertical distance that changes a level from 0 to 1. */
const LEVEL_DRAG_DISTANCE = 260;
/** How far the card follows a swipe that cannot change the sentence. */
const BLOCKED_DRAG_RATIO = 0.12;

export type LevelKind = 'brightness' | 'volume';

export interface GestureHandlers {
  /** The horizontal distance that the finger has dragged the sentence card. */
  dragOffset: SharedValue<number>;
  isSwipeEnabled: boolean;
  toggleControls: () => void;
  togglePlayback: () => void;
  startFastForward: () => void;
  stopFastForward: () => void;
  /** Must also return `dragOffset` to zero. */
  finishSwipe: (direction: SwipeDirection) => void;
  adjustLevel: (kind: LevelKind, change: number) => void;
}

export const GestureHandlersContext = createContext<GestureHandlers | null>(null);

export function useGestureHandlers(): GestureHandlers {
  const handlers = useContext(GestureHandlersContext);
  if (!handlers) throw new Error('useGestureHandlers requires a GestureHandlersContext provider');
  return handlers;
}

interface GestureAreaProps extends ViewProps {
  /** Leaves vertical drags to the enclosing scroll view. */
  isInScrollView?: boolean;
}

/** A view that recognizes the Player's gestures. It must contain no control. */
export function GestureArea({ isInScrollView, ...viewProps }: GestureAreaProps): ReactElement {
  const { width } = useWindowDimensions();
  const handlers = useGestureHandlers();
  // The worklets below capture only these, not the whole `handlers` object.
  const { dragOffset, isSwipeEnabled, finishSwipe, adjustLevel } = handlers;
  // A pan's own translation starts at its activation, which can be most of a quick swipe later.
  const startX = useSharedValue(0);
  const levelDrag = useSharedValue<{ kind: LevelKind; lastY: number }>({
    kind: 'volume',
    lastY: 0,
  });
  const [isHeld, setIsHeld] = useState(false);
  const startFastForward = useEffectEvent(() => handlers.startFastForward());
  const stopFastForward = useEffectEvent(() => handlers.stopFastForward());

  // An area that is unmounted under the finger, as on rotation, reports no release.
  useEffect(() => {
    if (!isHeld) return undefined;
    startFastForward();
    return () => stopFastForward();
  }, [isHeld]);

  const singleTap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(() => handlers.toggleControls());
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(() => handlers.togglePlayback());
  // A drag wins the race before the press activates; afterwards the finger may move freely.
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(width)
    .shouldCancelWhenOutside(false)
    .onStart(() => setIsHeld(true))
    .onEnd(() => setIsHeld(false));
  const verticalPan = Gesture.Pan()
    .enabled(!isInScrollView)
    .activeOffsetY(PAN_OFFSETS)
    .onBegin(({ absoluteX, absoluteY }) => {
      levelDrag.set({ kind: absoluteX < width / 2 ? 'brightness' : 'volume', lastY: absoluteY });
    })
    .onUpdate(({ absoluteY }) => {
      const { kind, lastY } = levelDrag.get();
      levelDrag.set({ kind, lastY: absoluteY });
      scheduleOnRN(adjustLevel, kind, (lastY - absoluteY) / LEVEL_DRAG_DISTANCE);
    });
  const horizontalPan = Gesture.Pan()
    .activeOffsetX(PAN_OFFSETS)
    .hitSlop(isInScrollView ? 0 : { horizontal: -SYSTEM_EDGE_WIDTH })
    .onBegin(({ absoluteX }) => startX.set(absoluteX))
    .onUpdate(({ translationX }) => {
      dragOffset.set(translationX * (isSwipeEnabled ? 1 : BLOCKED_DRAG_RATIO));
    })
    .onEnd(({ absoluteX, velocityX }, isCompleted) => {
      const direction = isCompleted ? getSwipeDirection(absoluteX - startX.get(), velocityX) : null;
      if (direction) scheduleOnRN(finishSwipe, direction);
      else dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  const taps = Gesture.Exclusive(doubleTap, singleTap);
  return (
    <GestureDetector
      gesture={Gesture.Race(horizontalPan, verticalPan, longPress, taps)}
      touchAction={isInScrollView ? 'pan-y' : 'none'}
    >
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
