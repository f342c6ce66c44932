import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { snapToRange, type NumericRange } from '../../domain/numericRange';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The name of the value, for the screen-reader labels. */
  name: string;
  value: number;
  valueText: string;
  range: NumericRange;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, valueText, range, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        size={34}
        iconSize={18}
        label={t('common.decrease', { name })}
        isDisabled={value <= range.minimum}
        onPress={() => onChange(snapToRange(value - range.step, range))}
      />
      <AppText variant="value" isCentered aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        size={34}
        iconSize={18}
        label={t('common.increase', { name })}
        isDisabled={value >= range.maximum}
        onPress={() => onChange(snapToRange(value + range.step, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 62, fontSize: 14 },
});
