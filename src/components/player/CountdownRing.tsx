import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { useRemainingSeconds } from './useRemainingSeconds';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  countdown: { durationMs: number; deadlineMs: number };
  size: number;
}

/** The seconds left, inside a ring that empties on the UI thread. */
export function CountdownRing({
  countdown: { durationMs, deadlineMs },
  size,
}: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { clock } = useServices();
  const remainingSeconds = Math.max(
    1,
    useRemainingSeconds(() => deadlineMs - clock.getMonotonicTimeMs()),
  );
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    const remainingMs = Math.max(0, deadlineMs - clock.getMonotonicTimeMs());
    elapsedFraction.set(1 - remainingMs / durationMs);
    elapsedFraction.set(
      // Reduced motion would empty the ring at once and so misstate the time.
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [clock, deadlineMs, durationMs, elapsedFraction]);

  const strokeWidth = Math.max(3, size * 0.056);
  // A short window can leave the ring no height at all.
  const radius = Math.max(0, (size - strokeWidth) / 2);
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * elapsedFraction.get(),
  }));
  const fontSize = Math.max(14, size * 0.43);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('player.countdown', { count: remainingSeconds })}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...circle}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant="screenTitle"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
