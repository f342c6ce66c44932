import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface ChoiceGridProps {
  label: string;
  rows: readonly (readonly number[])[];
  selectedValue: number | null;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

export function ChoiceGrid({
  label,
  rows,
  selectedValue,
  formatValue,
  onSelect,
}: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map((values) => (
        <View key={values[0]} style={styles.row}>
          {values.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              style={[styles.choice, value === selectedValue && styles.selectedChoice]}
            >
              <AppText
                variant="value"
                color={value === selectedValue ? 'onAccent' : 'textPrimary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {formatValue(value)}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  choice: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChoice: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { fontSize: 14 },
}));
