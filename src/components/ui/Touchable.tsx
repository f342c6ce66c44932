import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useHapticPress } from '../../hooks/useHapticPress';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A flat pressable area that dims while pressed. Its role defaults to `button`. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const handlePress = useHapticPress(onPress, 'selection');
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
