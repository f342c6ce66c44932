import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII, SCREEN_PADDING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { useGestureHandlers } from '../gestures/GestureArea';
import { CARD_EXIT_OFFSET } from '../gestures/usePlayerGestures';
import { TOUCH_STYLES } from '../touchStyles';

/** How far each card of the stack shows above the one in front of it. */
const STACK_STEP = 8;
const MAX_ROTATION_DEG = 9;

interface CardDeckProps {
  /** When this changes, the card rises from the stack. */
  cardKey: number | null;
  hasStack: boolean;
  children: ReactNode;
}

/** The card in focus, which follows a horizontal swipe, and the stack behind it. */
export function CardDeck({ cardKey, hasStack, children }: CardDeckProps): ReactElement {
  const styles = useStyles();
  const { dragOffset } = useGestureHandlers();
  const riseProgress = useSharedValue(1);

  function startRise(): void {
    'worklet';
    riseProgress.set(0);
    riseProgress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }

  // After a swipe the card first leaves the screen, and rises when it is put back.
  useAnimatedReaction(
    () => dragOffset.get(),
    (offset, previousOffset) => {
      if (offset === 0 && Math.abs(previousOffset ?? 0) > CARD_EXIT_OFFSET / 2) startRise();
    },
  );
  useLayoutEffect(() => {
    if (dragOffset.get() !== 0) return;
    riseProgress.set(0);
    riseProgress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [cardKey, dragOffset, riseProgress]);

  const cardStyle = useAnimatedStyle(() => {
    const exitFraction = dragOffset.get() / CARD_EXIT_OFFSET;
    return {
      opacity: interpolate(Math.abs(exitFraction), [0, 0.6, 1], [1, 1, 0], 'clamp'),
      transform: [
        { translateX: dragOffset.get() },
        { translateY: interpolate(riseProgress.get(), [0, 1], [-STACK_STEP, 0]) },
        { rotate: `${exitFraction * MAX_ROTATION_DEG}deg` },
        { scale: interpolate(riseProgress.get(), [0, 1], [0.95, 1]) },
      ],
    };
  });

  return (
    <View style={[styles.deck, hasStack && styles.stackedDeck, TOUCH_STYLES.childrenOnly]}>
      {hasStack && (
        <View style={[StyleSheet.absoluteFill, TOUCH_STYLES.none]}>
          <View style={[styles.surface, styles.farCard]} />
          <View style={[styles.surface, styles.nearCard]} />
        </View>
      )}
      <Animated.View style={[styles.surface, styles.card, TOUCH_STYLES.childrenOnly, cardStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  deck: { flex: 1, marginHorizontal: SCREEN_PADDING },
  stackedDeck: { marginTop: 2 * STACK_STEP + 6 },
  surface: {
    borderRadius: RADII.sentenceCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: { flex: 1, boxShadow: `0 12px 26px ${colors.dropShadow}` },
  nearCard: { position: 'absolute', top: -STACK_STEP, bottom: 24, left: 13, right: 13 },
  farCard: {
    position: 'absolute',
    top: -2 * STACK_STEP,
    bottom: 48,
    left: 27,
    right: 27,
    opacity: 0.55,
  },
}));
