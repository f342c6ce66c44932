import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHapticPress } from '../../hooks/useHapticPress';
import { DISABLED_OPACITY, EDGE_HEIGHT } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import type { TouchableProps } from './Touchable';

interface RaisedPressableProps extends TouchableProps {
  material: 'accent' | 'surface';
  radius: number;
  faceStyle?: StyleProp<ViewStyle>;
}

/** A button with a lower edge that compresses while pressed. */
export function RaisedPressable({
  material,
  radius,
  faceStyle,
  onPress,
  style,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const colors = useColors();
  const handlePress = useHapticPress(onPress);
  const isAccent = material === 'accent';

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      needsOffscreenAlphaCompositing
      style={[
        { paddingTop: EDGE_HEIGHT },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          style={{
            flexGrow: 1,
            borderRadius: radius,
            backgroundColor: isAccent ? colors.accentShadow : colors.surfaceShadow,
          }}
        >
          <View
            style={[
              {
                flexGrow: 1,
                borderRadius: radius,
                borderWidth: isAccent ? 0 : 1,
                borderColor: colors.border,
                backgroundColor: isAccent ? colors.accent : colors.surface,
                transform: [{ translateY: pressed ? -1 : -EDGE_HEIGHT }],
              },
              faceStyle,
            ]}
          >
            {children}
          </View>
        </View>
      )}
    </Pressable>
  );
}
