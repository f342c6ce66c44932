import { useState } from 'react';

import type { Library, MediaItem } from '../../domain/library/types';
import { useAppStore } from '../../hooks/useStores';

function hasSameOutline(previous: MediaItem | undefined, next: MediaItem): boolean {
  return (
    previous?.folderId === next.folderId &&
    previous.sortIndex === next.sortIndex &&
    previous.title === next.title &&
    previous.durationMs === next.durationMs
  );
}

function createOutlineSelector(): (library: Library) => Library {
  let outline: Library = { folders: {}, items: {} };
  let checkedItems = outline.items;

  function hasChanged({ folders, items }: Library): boolean {
    if (folders !== outline.folders) return true;
    if (items === checkedItems) return false;
    const nextItems = Object.values(items);
    return (
      nextItems.length !== Object.keys(outline.items).length ||
      nextItems.some((item) => !hasSameOutline(outline.items[item.id], item))
    );
  }

  return ({ folders, items }) => {
    if (hasChanged({ folders, items })) outline = { folders, items };
    checkedItems = items;
    return outline;
  };
}

/**
 * The library as of the last change to a folder or to an item's folder, order, title or duration,
 * so that a position save renders no list. The other item fields can be stale.
 */
export function useLibraryOutline(): Library {
  const [selectOutline] = useState(createOutlineSelector);
  return useAppStore('library', selectOutline);
}
