import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme/theme';

/** The light at the top of the audio Player. */
export const BackgroundGlow = memo(function BackgroundGlow(): ReactElement {
  const { backgroundGlow } = useColors();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow" cx="50%" cy="0%" r="100%" fx="50%" fy="0%">
            <Stop offset={0} stopColor={backgroundGlow} stopOpacity={1} />
            <Stop offset={1} stopColor={backgroundGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 300, pointerEvents: 'none' },
});
