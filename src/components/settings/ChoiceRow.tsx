import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { SettingsRow } from './SettingsRow';

interface ChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  describeValue: (value: Value) => Pick<SheetAction, 'label' | 'description' | 'icon'>;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected value and opens a sheet with all values. */
export function ChoiceRow<Value>({
  label,
  values,
  selectedValue,
  describeValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <SettingsRow label={label}>
          <AppText color="textSecondary" style={styles.value}>
            {describeValue(selectedValue).label}
          </AppText>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </SettingsRow>
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title={label}
          actions={values.map((value) => ({
            ...describeValue(value),
            isSelected: value === selectedValue,
            onPress: () => onSelect(value),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, textAlign: 'right' },
});
