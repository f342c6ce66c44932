import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStyleHook, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  tonal: 'accentText',
  outline: 'textPrimary',
  link: 'accentText',
  quiet: 'textSecondary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary`, `secondary` and `danger` are raised; the others are flat. */
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner. The caller ignores presses meanwhile. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'small';
  const faceStyle = [styles.face, styles[size]];
  const pressableProps = {
    onPress,
    disabled: isDisabled,
    'aria-label': accessibilityLabel,
    'aria-busy': isLoading,
  };

  const content = (
    <>
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={isSmall ? 16 : 20} color={color} isFilled={isIconFilled} />
      )}
      <AppText
        variant={isSmall ? 'buttonSmall' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  if (variant === 'primary' || variant === 'secondary' || variant === 'danger') {
    return (
      <RaisedPressable
        material={variant === 'primary' ? 'accent' : 'surface'}
        radius={isSmall ? RADII.chip : RADII.card}
        faceStyle={faceStyle}
        style={style}
        {...pressableProps}
      >
        {content}
      </RaisedPressable>
    );
  }
  return (
    <Touchable style={[faceStyle, styles[variant], style]} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: { minHeight: 52, gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 9, paddingVertical: 4 },
  label: { flexShrink: 1 },
  tonal: { borderRadius: RADII.chip, backgroundColor: colors.accentContainer },
  outline: { borderRadius: RADII.chip, borderWidth: 1, borderColor: colors.border },
  link: {},
  quiet: {},
}));
