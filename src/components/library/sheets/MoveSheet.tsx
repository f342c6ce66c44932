import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMoveDestinations } from '../../../domain/library/planMoves';
import type { Folder } from '../../../domain/library/types';
import { useAppStore } from '../../../hooks/useStores';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { Button } from '../../ui/Button';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { SheetHeader } from '../../ui/SheetHeader';
import { useLibraryUi, type ActionTarget } from '../libraryUiStore';
import { getIndentWidth } from '../rows/CardSegment';
import { SheetList } from './SheetList';
import { useListSheetHeight } from './useListSheetHeight';
import { useMoveTarget } from './useMoveTarget';

const HEADER_AND_FOOTER_HEIGHT = 150;
const ROW_HEIGHT = 54;

/** A null `folder` is the top level. */
interface Destination {
  folder: Folder | null;
  depth: number;
}

function isCurrentLocation(target: ActionTarget, folderId: string | null): boolean {
  if ('folder' in target) return target.folder.parentId === folderId;
  return target.items.every((item) => item.linked || item.folderId === folderId);
}

export function MoveSheet({ target }: { target: ActionTarget }): ReactElement {
  const { t } = useTranslation();
  const folders = useAppStore('library', (state) => state.folders);
  const setSheet = useLibraryUi((state) => state.setSheet);
  const moveTarget = useMoveTarget();
  const destinations: Destination[] =
    'folder' in target
      ? [{ folder: null, depth: 0 }, ...listMoveDestinations(folders, target.folder.id)]
      : listMoveDestinations(folders);
  const height = useListSheetHeight(HEADER_AND_FOOTER_HEIGHT + destinations.length * ROW_HEIGHT);

  function describeTarget(): string {
    if ('folder' in target) return target.folder.name;
    const { items } = target;
    if (items.some((item) => item.linked)) return t('library.move.linkedStay');
    return items.length === 1 ? items[0].title : t('library.lessonCount', { count: items.length });
  }

  function renderDestination({ folder, depth }: Destination): ReactElement {
    const folderId = folder?.id ?? null;
    const isCurrent = isCurrentLocation(target, folderId);
    return (
      <View style={{ paddingLeft: getIndentWidth(depth) }}>
        <OptionRow
          icon={folder ? FolderIcon : LibraryBig}
          label={folder?.name ?? t('library.move.topLevel')}
          description={isCurrent ? t('library.move.current') : undefined}
          isDisabled={isCurrent}
          onPress={() => {
            setSheet(null);
            void moveTarget(target, folderId);
          }}
        />
      </View>
    );
  }

  return (
    <Sheet height={height} onClose={() => setSheet(null)}>
      <View style={styles.header}>
        <SheetHeader title={t('library.move.title')} subtitle={describeTarget()} />
      </View>
      <SheetList
        data={destinations}
        keyExtractor={({ folder }) => folder?.id ?? ''}
        renderItem={({ item }) => renderDestination(item)}
      />
      <Button
        variant="secondary"
        icon={FolderPlus}
        label={t('library.actions.newFolder')}
        onPress={() => setSheet({ kind: 'createFolder', parent: null, movedTarget: target })}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 12 },
  button: { marginHorizontal: SCREEN_PADDING, marginTop: 12 },
});
