import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import type { LibraryRow } from '../../domain/library/libraryRows';
import { useAppStore } from '../../hooks/useStores';

/** Brings a folder into view when it is created, linked, imported into or moved into. */
export function useScrollToRevealedFolder(
  listRef: RefObject<FlashListRef<LibraryRow> | null>,
  rows: LibraryRow[],
): void {
  const expandedFolderIds = useAppStore('folderExpansion', (state) => state.expandedFolderIds);
  const previousIdsRef = useRef(expandedFolderIds);

  const scrollToFolder = useEffectEvent((folderId: string | undefined) => {
    const list = listRef.current;
    const index = rows.findIndex((row) => row.key === folderId);
    // `computeVisibleIndices` throws until the list has been laid out.
    if (!list?.getLayout(index)) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The last visible row is behind the tab bar.
    if (index < startIndex || index >= endIndex)
      void list.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  });

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = expandedFolderIds;
    const isCollapse = expandedFolderIds.size < previousIds.size;
    if (expandedFolderIds !== previousIds && !isCollapse)
      scrollToFolder([...expandedFolderIds].at(-1));
  }, [expandedFolderIds]);
}
