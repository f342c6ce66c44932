import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { createStyleHook } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { convertTimeToX, type Projection } from './projection';

const CAP_SIZE = 8;

interface CursorLineProps {
  cursorMs: DerivedValue<number>;
  projection: DerivedValue<Projection>;
}

export function CursorLine({ cursorMs, projection }: CursorLineProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(projection.get(), cursorMs.get());
    return { transform: [{ translateX: clamp(x, -CAP_SIZE, projection.get().width + CAP_SIZE) }] };
  });
  return (
    <Animated.View style={[styles.cursor, positionStyle]}>
      <View style={styles.line} />
      <View style={styles.cap} />
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -CAP_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { flex: 1, width: 2, marginBottom: -1, backgroundColor: colors.textPrimary },
  cap: {
    width: CAP_SIZE,
    height: CAP_SIZE,
    borderRadius: CAP_SIZE / 2,
    backgroundColor: colors.textPrimary,
  },
}));
