import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

/** The themed background and a centered column below the status bar. It adds no side padding. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      <View style={[CONTENT_COLUMN, { flex: 1 }]}>{children}</View>
    </View>
  );
}
