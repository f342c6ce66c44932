import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  plain: { background: null, foreground: 'textSecondary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  raised: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', foreground: 'accentText' },
  recording: { background: 'recordingContainer', foreground: 'recording' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The screen-reader label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** The drawn diameter. The touch target is at least 44 points. */
  size?: number;
  iconSize?: number;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = 40,
  iconSize = 20,
  color,
  isFilled,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const circleStyle: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: background ? colors[background] : undefined,
  };
  const pressableProps = {
    onPress,
    disabled: isDisabled,
    hitSlop: Math.max(0, (MIN_TOUCH_SIZE - size) / 2),
    'aria-label': label,
    children: <Icon icon={icon} size={iconSize} color={color ?? foreground} isFilled={isFilled} />,
  };

  if (variant === 'raised') {
    return (
      <RaisedPressable
        material="accent"
        radius={size / 2}
        faceStyle={circleStyle}
        {...pressableProps}
      />
    );
  }
  return <Touchable style={circleStyle} {...pressableProps} />;
}
