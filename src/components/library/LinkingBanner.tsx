import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CARD_GAP } from './rows/CardSegment';

/** Shown during the first scan of a linked directory, which has no row yet. */
export function LinkingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const folders = useAppStore('library', (state) => state.folders);
  const scanningFolderIds = useAppStore('links', (state) => state.scanningFolderIds);
  if ([...scanningFolderIds].every((folderId) => folderId in folders)) return null;

  return (
    <Card role="status" style={styles.card}>
      <ActivityIndicator color={colors.accentText} />
      <AppText variant="bodyStrong" style={styles.text}>
        {t('library.linking')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: CARD_GAP,
  },
  text: { flex: 1 },
});
