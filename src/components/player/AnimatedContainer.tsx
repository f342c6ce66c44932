import type { ComponentProps, ReactElement, Ref } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { TOUCH_STYLES } from './touchStyles';

type ContainerProps = ComponentProps<typeof View> & { ref?: Ref<View> };

function Container({ style, ...viewProps }: ContainerProps): ReactElement {
  return <View style={[TOUCH_STYLES.childrenOnly, style]} {...viewProps} />;
}

/**
 * An animated view with `TOUCH_STYLES.childrenOnly`. `Animated.View` copies its styles, and
 * react-native-web applies `box-none` only from the original style sheet object.
 */
export const AnimatedContainer = Animated.createAnimatedComponent(Container);
