import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { snapToRange, type NumericRange } from '../../domain/numericRange';
import { AppText } from './AppText';
import { SliderTrack } from './SliderTrack';

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  range: NumericRange;
  /** Called at each step of a drag. */
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

/** A stepped slider under its label and value. */
export function Slider({
  label,
  value,
  valueText,
  range,
  onChange,
  isDisabled,
}: SliderProps): ReactElement {
  const span = range.maximum - range.minimum;
  const fraction = useDerivedValue(() => (value - range.minimum) / span);

  function changeValue(candidate: number): void {
    const snappedValue = snapToRange(candidate, range);
    if (snappedValue !== value) onChange(snappedValue);
  }

  function changeFraction(newFraction: number): void {
    changeValue(range.minimum + newFraction * span);
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="buttonSmall" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="value" color="accentText">
          {valueText}
        </AppText>
      </View>
      <SliderTrack
        label={label}
        valueText={valueText}
        fraction={fraction}
        onDrag={changeFraction}
        onRelease={changeFraction}
        onStep={(direction) => changeValue(value + direction * range.step)}
        isDisabled={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: -6 },
  label: { flex: 1, fontWeight: '600' },
});
