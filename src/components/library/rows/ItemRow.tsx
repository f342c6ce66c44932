import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaItem } from '../../../domain/library/types';
import { useHapticPress } from '../../../hooks/useHapticPress';
import { useAppStore } from '../../../hooks/useStores';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Touchable } from '../../ui/Touchable';
import { getItemStatus } from '../itemStatus';
import { useLibraryUi } from '../libraryUiStore';
import { MEDIA_ICONS } from '../mediaIcons';
import { useItemActivity } from '../useItemActivity';
import { useOpenLesson } from '../useOpenLesson';
import { CardSegment, type SegmentPosition } from './CardSegment';
import { ItemMetadata } from './ItemMetadata';
import { MoreButton } from './MoreButton';
import { rowStyles } from './rowStyles';
import { SelectionMark } from './SelectionMark';

interface ItemRowProps extends SegmentPosition {
  itemId: string;
  /** Shown in search results, where no folder row precedes the item. */
  folderName?: string;
}

function getItemIcon(item: MediaItem): LucideIcon {
  if (!item.available) return FileX;
  return item.downloaded ? MEDIA_ICONS[item.mediaType] : CloudDownload;
}

export const ItemRow = memo(function ItemRow({
  itemId,
  folderName,
  ...position
}: ItemRowProps): ReactElement | null {
  const { t } = useTranslation();
  const item = useAppStore('library', (state): MediaItem | undefined => state.items[itemId]);
  const activity = useItemActivity(itemId);
  const retryAnalysis = useAppStore('analysis', (state) => state.retryAnalysis);
  const isSelecting = useLibraryUi((state) => state.selectedItemIds.size > 0);
  const isSelected = useLibraryUi((state) => state.selectedItemIds.has(itemId));
  const toggleSelection = useLibraryUi((state) => state.toggleSelection);
  const handleLongPress = useHapticPress(() => toggleSelection(itemId));
  const openLesson = useOpenLesson();
  if (!item) return null;

  const status = getItemStatus(item, activity);
  return (
    <CardSegment {...position}>
      <View style={rowStyles.row}>
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelecting ? isSelected : undefined}
          onPress={() => (isSelecting ? toggleSelection(itemId) : openLesson(itemId))}
          onLongPress={handleLongPress}
          style={rowStyles.body}
        >
          <IconTile icon={getItemIcon(item)} tone={isSelected ? 'accent' : 'neutral'} />
          <View style={rowStyles.texts}>
            {folderName !== undefined && (
              <AppText
                variant="metadata"
                color="accentText"
                numberOfLines={1}
                style={rowStyles.title}
              >
                {folderName}
              </AppText>
            )}
            <AppText
              variant="rowTitle"
              color={item.available ? 'textPrimary' : 'textSecondary'}
              numberOfLines={2}
              style={rowStyles.title}
            >
              {item.title}
            </AppText>
            <ItemMetadata item={item} status={status} />
          </View>
          {item.finishedAt !== null && !isSelecting && <Icon icon={CircleCheck} color="success" />}
          {isSelecting && <SelectionMark isSelected={isSelected} />}
        </Touchable>
        {status.kind === 'failed' && !isSelecting && (
          <Button
            variant="tonal"
            size="small"
            style={rowStyles.button}
            label={t('common.retry')}
            accessibilityLabel={t('library.item.retry', { title: item.title })}
            onPress={() => retryAnalysis(itemId)}
          />
        )}
        {!isSelecting && <MoreButton name={item.title} sheet={{ kind: 'itemActions', item }} />}
      </View>
    </CardSegment>
  );
});
