import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

const TITLE_WIDTHS = ['62%', '78%', '48%', '70%'] as const;

/** The Library while the database opens. It uses no store. */
export function LibrarySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Library')} />
      <View aria-busy testID="library-skeleton" style={styles.cards}>
        {TITLE_WIDTHS.map((titleWidth) => (
          <Card key={titleWidth} isRaised style={styles.card}>
            <Skeleton width={46} height={46} radius={13} />
            <View style={styles.lines}>
              <Skeleton width={titleWidth} height={16} />
              <Skeleton width="38%" height={10} />
            </View>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  lines: { flex: 1, gap: 9 },
});
