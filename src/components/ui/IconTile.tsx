import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../../theme/theme';
import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={TONES[tone].foreground} />
    </View>
  );
}
