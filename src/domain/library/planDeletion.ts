import { collectSubtreeIds, findLinkedRoot, isLinkedRoot } from './folderTree';
import { createItemExclusion } from './linkMatching';
import type { Folder, Library, LibraryChange, LinkExclusion, MediaItem } from './types';

export interface LibrarySelection {
  folderIds?: string[];
  itemIds?: string[];
}

export interface DeletionSummary {
  /** The folders inside the selected ones. */
  subfolderCount: number;
  /** These lose their files. */
  localItemCount: number;
  /** These lose only their records. */
  linkedItemCount: number;
  freedBytes: number;
}

interface DeletionPlan extends LibraryChange {
  /** To delete from app storage after the commit. It never holds a linked item's location. */
  storedPaths: string[];
  /** To release after the commit. */
  bookmarks: string[];
}

function collectDeleted(
  library: Library,
  { folderIds = [], itemIds = [] }: LibrarySelection,
): { folders: Folder[]; items: MediaItem[] } {
  const subtreeIds = collectSubtreeIds(library.folders, folderIds);
  const selectedItemIds = new Set(itemIds);
  return {
    folders: [...subtreeIds].map((folderId) => library.folders[folderId]),
    items: Object.values(library.items).filter(
      (item) => selectedItemIds.has(item.id) || subtreeIds.has(item.folderId),
    ),
  };
}

export function summarizeDeletion(library: Library, selection: LibrarySelection): DeletionSummary {
  const { folders, items } = collectDeleted(library, selection);
  const localItems = items.filter((item) => !item.linked);
  return {
    subfolderCount: folders.filter((folder) => !selection.folderIds?.includes(folder.id)).length,
    localItemCount: localItems.length,
    linkedItemCount: items.length - localItems.length,
    freedBytes: localItems.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0),
  };
}

export function planDeletion(library: Library, selection: LibrarySelection): DeletionPlan {
  const { folders, items } = collectDeleted(library, selection);
  const deletedFolderIds = new Set(folders.map((folder) => folder.id));
  const exclusions: LinkExclusion[] = [];

  function findRemainingRootId(folderId: string): string | null {
    const root = findLinkedRoot(library.folders, folderId);
    return root && !deletedFolderIds.has(root.id) ? root.id : null;
  }

  for (const { id, relativePath } of folders) {
    const rootFolderId = findRemainingRootId(id);
    if (rootFolderId && relativePath) exclusions.push({ rootFolderId, relativePath });
  }
  for (const item of items) {
    const rootFolderId = item.linked && findRemainingRootId(item.folderId);
    if (rootFolderId) exclusions.push(createItemExclusion(rootFolderId, item));
  }

  return {
    deletedFolderIds: [...deletedFolderIds],
    deletedItemIds: items.map((item) => item.id),
    exclusions,
    storedPaths: items.filter((item) => !item.linked).map((item) => item.fileUri),
    bookmarks: folders.filter(isLinkedRoot).map((root) => root.bookmark),
  };
}
