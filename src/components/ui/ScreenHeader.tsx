import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, SCREEN_PADDING } from '../../theme/metrics';
import { AppText, COMPACT_FONT_SCALE } from './AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The back button. With it the title is compact; without it, it is a tab's large title. */
  leading?: ReactNode;
  /** The trailing icon buttons. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.titles, !!leading && styles.compactTitles]}>
        <AppText variant={leading ? 'rowTitle' : 'screenTitle'} role="heading" {...textProps}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="metadata" color="textSecondary" {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  compactTitles: { marginLeft: 4 },
});
