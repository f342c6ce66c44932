import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';

import { listVisibleRows, type LibraryRow } from '../../domain/library/libraryRows';
import { useAppStore } from '../../hooks/useStores';
import { ContinueCard } from './ContinueCard';
import { CardSegment } from './rows/CardSegment';
import { EmptyFolderNotice } from './rows/FolderNotices';
import { FolderRow } from './rows/FolderRow';
import { ItemRow } from './rows/ItemRow';
import { useLibraryOutline } from './useLibraryOutline';
import { useListProps } from './useListProps';
import { useScrollToRevealedFolder } from './useScrollToRevealedFolder';

/** Every visible folder and item in one virtualized list. Each top-level folder is a card. */
export function FolderTree(): ReactElement {
  const outline = useLibraryOutline();
  const expandedFolderIds = useAppStore('folderExpansion', (state) => state.expandedFolderIds);
  const rows = useMemo(
    () => listVisibleRows(outline, expandedFolderIds),
    [outline, expandedFolderIds],
  );
  const listProps = useListProps();
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(listRef);
  useScrollToRevealedFolder(listRef, rows);

  function renderRow({ item: row, index }: ListRenderItemInfo<LibraryRow>): ReactElement {
    const position = {
      depth: row.depth,
      isFirst: row.depth === 0,
      isLast: (rows.at(index + 1)?.depth ?? 0) === 0,
    };
    switch (row.kind) {
      case 'folder':
        return (
          <FolderRow
            folder={row.folder}
            isExpanded={row.isExpanded}
            itemCount={row.itemCount}
            durationMs={row.durationMs}
            {...position}
          />
        );
      case 'item':
        return <ItemRow itemId={row.item.id} {...position} />;
      case 'emptyFolder':
        return (
          <CardSegment {...position}>
            <EmptyFolderNotice folder={row.folder} />
          </CardSegment>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="folder-tree"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={ContinueCard}
      {...listProps}
    />
  );
}
