import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface SettingsGroupProps {
  title: string;
  /** One child per row. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      <Card>
        {Children.map(children, (row, rowIndex) => (
          <View style={[styles.row, rowIndex > 0 && styles.dividedRow]}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: 7 },
  title: { marginLeft: 4 },
  row: { paddingHorizontal: 15 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
