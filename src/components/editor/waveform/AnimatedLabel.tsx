import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';
import { TEXT_STYLES } from '../../../theme/typography';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface AnimatedLabelProps {
  text: DerivedValue<string>;
  color: ColorName;
  /** Needs a width: a change of `text` causes no layout. */
  style: TextStyle;
  testID?: string;
}

/** Monospace text that changes on the UI thread, which only a `TextInput` allows. */
export function AnimatedLabel({ text, color, style, testID }: AnimatedLabelProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      testID={testID}
      animatedProps={animatedProps}
      style={[styles.label, { color: colors[color] }, style]}
    />
  );
}

const { fontFamily, fontSize } = TEXT_STYLES.metadata;

const styles = StyleSheet.create({
  label: { fontFamily, fontSize, height: 18, padding: 0, pointerEvents: 'none' },
});
