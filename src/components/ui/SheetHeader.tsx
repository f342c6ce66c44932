import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function SheetHeader({ title, subtitle, accessory }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="sheetTitle" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
});
