import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../theme/metrics';
import { AnimatedContainer } from './AnimatedContainer';
import { TOUCH_STYLES } from './touchStyles';

interface FadingViewProps extends ViewProps {
  isVisible: boolean;
}

/** Keeps its space while hidden, but takes no touches and is skipped by screen readers. */
export function FadingView({ isVisible, style, ...viewProps }: FadingViewProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <AnimatedContainer
      aria-hidden={!isVisible}
      style={[style, !isVisible && TOUCH_STYLES.none, opacityStyle]}
      {...viewProps}
    />
  );
}
