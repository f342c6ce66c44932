import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { clamp } from '../../utils/clamp';

/** A decorative bar: the text beside it states the value. `fraction` is in 0..1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
