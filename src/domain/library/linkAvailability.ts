import { collectSubtreeIds, listFolderPath } from './folderTree';
import type { ItemChanges, Library, LibraryChange } from './types';

/** Marks a linked root, its subfolders and its linked items unavailable, and keeps every record. */
export function planRootLoss({ folders, items }: Library, rootFolderId: string): LibraryChange {
  const folderIds = collectSubtreeIds(folders, [rootFolderId]);
  return {
    folders: [...folderIds].map((folderId) => ({ ...folders[folderId], available: false })),
    items: Object.values(items)
      .filter((item) => item.linked && item.available && folderIds.has(item.folderId))
      .map((item) => ({ ...item, available: false })),
  };
}

/** Records that a linked file was opened, which proves that its directories exist too. */
export function planFileFound(
  { folders, items }: Library,
  itemId: string,
  changes: ItemChanges,
): LibraryChange | null {
  const item = items[itemId];
  if (!item?.linked) return null;
  return {
    folders: listFolderPath(folders, item.folderId)
      .filter((folder) => !folder.available)
      .map((folder) => ({ ...folder, available: true })),
    items: [{ ...item, ...changes, available: true, downloaded: true }],
  };
}
