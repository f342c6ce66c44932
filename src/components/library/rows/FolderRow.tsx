import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import FolderX from 'lucide-react-native/icons/folder-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { isLinkedRoot } from '../../../domain/library/folderTree';
import type { Folder } from '../../../domain/library/types';
import { useAppStore } from '../../../hooks/useStores';
import { useColors } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Touchable } from '../../ui/Touchable';
import { formatTotalDuration, METADATA_SEPARATOR } from '../metadataText';
import { CardSegment, type SegmentPosition } from './CardSegment';
import { RelinkNotice } from './FolderNotices';
import { MoreButton } from './MoreButton';
import { rowStyles } from './rowStyles';

interface FolderRowProps extends SegmentPosition {
  folder: Folder;
  isExpanded: boolean;
  itemCount: number;
  durationMs: number;
}

function getFolderIcon(folder: Folder, isExpanded: boolean): LucideIcon {
  if (!folder.available) return FolderX;
  if (isLinkedRoot(folder)) return FolderSymlink;
  return isExpanded ? FolderOpen : FolderIcon;
}

export const FolderRow = memo(function FolderRow({
  folder,
  isExpanded,
  itemCount,
  durationMs,
  ...position
}: FolderRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const toggleFolder = useAppStore('folderExpansion', (state) => state.toggleFolder);
  const isScanning = useAppStore('links', (state) => state.scanningFolderIds.has(folder.id));
  const summary = [
    isLinkedRoot(folder) && t('library.folder.linked'),
    t('library.lessonCount', { count: itemCount }),
    durationMs > 0 && formatTotalDuration(t, durationMs),
  ]
    .filter(Boolean)
    .join(METADATA_SEPARATOR);

  return (
    <CardSegment {...position}>
      <View style={rowStyles.row}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => toggleFolder(folder.id)}
          style={rowStyles.body}
        >
          <IconTile
            icon={getFolderIcon(folder, isExpanded)}
            tone={folder.available ? 'accent' : 'danger'}
            size={position.depth === 0 ? 46 : 40}
          />
          <View style={rowStyles.texts}>
            <AppText variant="rowTitle" numberOfLines={2} style={rowStyles.title}>
              {folder.name}
            </AppText>
            <AppText variant="metadata" color={folder.available ? 'textSecondary' : 'danger'}>
              {folder.available ? summary : t('library.folder.unavailable')}
            </AppText>
          </View>
          {isScanning ? (
            <ActivityIndicator
              aria-label={t('library.folder.scanning')}
              color={colors.accentText}
            />
          ) : (
            <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textSecondary" />
          )}
        </Touchable>
        <MoreButton name={folder.name} sheet={{ kind: 'folderActions', folder }} />
      </View>
      {isExpanded && !folder.available && isLinkedRoot(folder) && <RelinkNotice folder={folder} />}
    </CardSegment>
  );
});
