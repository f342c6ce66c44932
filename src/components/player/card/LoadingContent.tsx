import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useStores';
import { Skeleton } from '../../ui/Skeleton';
import { StatusChip } from '../StatusChip';
import { CARD_PADDING, CardFooter } from './CardSections';

export function LoadingContent({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const isDownloading = useAppStore('mediaSource', (state) => state.downloadingItemIds.has(itemId));
  return (
    <>
      <View accessible role="progressbar" aria-label={t('player.loading')} style={styles.skeletons}>
        <Skeleton width={120} height={12} />
        <View style={styles.lines}>
          <Skeleton height={22} />
          <Skeleton width="68%" height={22} />
        </View>
      </View>
      <CardFooter>
        {isDownloading ? (
          <StatusChip icon={CloudDownload} tone="accent" label={t('player.downloading')} />
        ) : (
          <Skeleton width={76} height={26} radius={13} />
        )}
      </CardFooter>
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { flex: 1, paddingTop: 20, paddingHorizontal: CARD_PADDING },
  lines: { flex: 1, justifyContent: 'center', gap: 12 },
});
