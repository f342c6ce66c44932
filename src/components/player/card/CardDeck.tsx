import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII, SCREEN_PADDING } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { AnimatedContainer } from '../AnimatedContainer';
import { useGestureHandlers } from '../gestures/GestureArea';
import { CARD_EXIT_OFFSET } from '../gestures/usePlayerGestures';
import { TOUCH_STYLES } from '../touchStyles';

/** How far each card of the stack shows above the one in front of it. */
const STACK_STEP = 8;
const MAX_ROTATION_DEG = 9;

function startRise(progress: SharedValue<number>): void {
  'worklet';
  progress.set(0);
  progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
}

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

  // After a swipe the card first leaves the screen, and rises when it is put back.
  useAnimatedReaction(
    () => dragOffset.get(),
    (offset, previousOffset) => {
      if (offset === 0 && Math.abs(previousOffset ?? 0) > CARD_EXIT_OFFSET / 2)
        startRise(riseProgress);
    },
  );
  useLayoutEffect(() => {
    if (dragOffset.get() === 0) startRise(riseProgress);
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
      <AnimatedContainer style={[styles.surface, styles.card, cardStyle]}>
        {children}
      </AnimatedContainer>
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
