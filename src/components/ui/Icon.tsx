import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactElement {
  const value = useColors()[color];
  return <Glyph size={size} color={value} fill={isFilled ? value : 'none'} strokeWidth={1.9} />;
}
