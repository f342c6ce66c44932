import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TONES, type Tone } from '../ui/tones';

interface StatusChipProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function StatusChip({ icon, label, tone }: StatusChipProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={14} color={foreground} />
      <AppText
        variant="buttonSmall"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 20,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, fontSize: 12.5 },
});
