import { useContext, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADII } from '../../theme/metrics';
import { ColorSchemeContext, createStyleHook, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { SheetTextInput } from './SheetTextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** For a search field, whose placeholder is its visible label. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  /** Lets the enclosing sheet move above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  isInSheet = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="overline" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, !!errorMessage && styles.invalid, style]}
        {...inputProps}
      />
      {!!errorMessage && (
        <AppText variant="caption" color="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.chip,
    borderWidth: 1.5,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: 16,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
