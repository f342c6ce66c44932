import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { Skeleton } from '../../ui/Skeleton';
import { CardMessage } from './CardMessage';
import { CARD_PADDING } from './CardSections';

export function LoadingContent({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const isDownloading = useAppStore('mediaSource', (state) => state.downloadingItemIds.has(itemId));

  if (isDownloading) {
    return (
      <CardMessage
        icon={CloudDownload}
        title={t('player.loading.downloadingTitle')}
        message={t('player.loading.downloadingMessage')}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.loading.label')}
      style={styles.container}
    >
      <Skeleton width={120} height={12} />
      <View style={styles.lines}>
        <Skeleton height={22} />
        <Skeleton width="68%" height={22} />
      </View>
      <Skeleton width={76} height={24} radius={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between', padding: CARD_PADDING },
  lines: { gap: 12 },
});
