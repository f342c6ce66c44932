import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../../domain/library/types';
import type { ColorName } from '../../../theme/colors';
import { formatTime } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { describeItemStatus, type ItemStatus } from '../itemStatus';
import { METADATA_SEPARATOR } from '../metadataText';

const STATUS_COLORS: Partial<Record<ItemStatus['kind'], ColorName>> = {
  unavailable: 'danger',
  failed: 'danger',
  downloading: 'accentText',
  copying: 'accentText',
  analyzing: 'accentText',
};

/** The duration, status and last position of an item, with a bar while it is partly played. */
export function ItemMetadata({
  item,
  status,
}: {
  item: MediaItem;
  status: ItemStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { durationMs, lastPositionMs } = item;
  const isFinished = item.finishedAt !== null;
  const isStarted = !isFinished && lastPositionMs > 0;
  const durationText =
    durationMs === null ? t('library.item.durationUnknown') : formatTime(durationMs);

  return (
    <>
      <AppText variant="metadata" color="textSecondary">
        {/* The Retry button leaves no room for the duration. */}
        {status.kind !== 'failed' && durationText + METADATA_SEPARATOR}
        <AppText variant="metadata" color={STATUS_COLORS[status.kind] ?? 'textSecondary'}>
          {describeItemStatus(t, status)}
        </AppText>
        {isFinished && METADATA_SEPARATOR + t('library.item.finished')}
        {isStarted &&
          METADATA_SEPARATOR + t('library.item.position', { time: formatTime(lastPositionMs) })}
      </AppText>
      {isStarted && durationMs !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={lastPositionMs / durationMs} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 2 },
});
