import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';

interface SettingsRowProps {
  label: string;
  /** The value or control at the end of the row. */
  children: ReactNode;
}

export function SettingsRow({ label, children }: SettingsRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
});
