import { groupSorted, isLinkedRoot, listFolderPath } from './folderTree';
import { listFolderItems } from './itemQueries';
import { compareSortIndexes, getNextSortIndex } from './ordering';
import type { Folder, Library, LibraryChange } from './types';

type Folders = Library['folders'];

/** A linked folder mirrors its directory, so nothing is created in or moved into it. */
export function isLocalFolder(folders: Folders, folderId: string): boolean {
  return folders[folderId]?.kind === 'local';
}

/** A subfolder of a linked root stays where its directory is. */
export function isMovableFolder(folder: Folder): boolean {
  return folder.kind === 'local' || isLinkedRoot(folder);
}

/** A null `parentId` is the top level. */
function canMoveFolder(folders: Folders, folderId: string, parentId: string | null): boolean {
  const folder = folders[folderId];
  if (!folder || !isMovableFolder(folder)) return false;
  if (parentId === null) return true;
  return isLocalFolder(folders, parentId) && !listFolderPath(folders, parentId).includes(folder);
}

/** The local folders in tree order, without `movedFolderId` and its descendants. */
export function listMoveDestinations(
  folders: Folders,
  movedFolderId?: string,
): { folder: Folder; depth: number }[] {
  const childrenByParentId = groupSorted(folders, (folder) => folder.parentId);

  function listChildren(
    parentId: string | null,
    depth: number,
  ): { folder: Folder; depth: number }[] {
    return (childrenByParentId.get(parentId) ?? [])
      .filter((folder) => folder.kind === 'local' && folder.id !== movedFolderId)
      .flatMap((folder) => [{ folder, depth }, ...listChildren(folder.id, depth + 1)]);
  }
  return listChildren(null, 0);
}

export function planFolderMove(
  { folders }: Library,
  folderId: string,
  parentId: string | null,
): LibraryChange | null {
  if (!canMoveFolder(folders, folderId, parentId)) return null;
  return { folders: [{ ...folders[folderId], parentId, sortIndex: getNextSortIndex(folders) }] };
}

/** Appends the local items of `itemIds` to the folder, in their current order. */
export function planItemMove(
  { folders, items }: Library,
  itemIds: string[],
  folderId: string,
): LibraryChange | null {
  if (!isLocalFolder(folders, folderId)) return null;
  const firstSortIndex = getNextSortIndex(items);
  const movedItems = itemIds
    .flatMap((itemId) => items[itemId] ?? [])
    .filter((item) => !item.linked && item.folderId !== folderId)
    .sort(compareSortIndexes)
    .map((item, index) => ({ ...item, folderId, sortIndex: firstSortIndex + index }));
  return movedItems.length > 0 ? { items: movedItems } : null;
}

/** Items that `orderedItemIds` omits, such as those imported during the drag, go last. */
export function planReorder(
  { items }: Library,
  folderId: string,
  orderedItemIds: string[],
): LibraryChange {
  const currentItems = listFolderItems(items, folderId);
  const requestedItems = orderedItemIds
    .flatMap((itemId) => items[itemId] ?? [])
    .filter((item) => item.folderId === folderId);
  return {
    items: [...new Set([...requestedItems, ...currentItems])].map((item, sortIndex) => ({
      ...item,
      sortIndex,
    })),
  };
}
