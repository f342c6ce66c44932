import { compareSortIndexes } from './ordering';
import type { Folder, Library } from './types';

type Folders = Library['folders'];

/** Groups `entities` by key, each group in display order. */
export function groupSorted<Entity extends { id: string; sortIndex: number }, Key>(
  entities: Readonly<Record<string, Entity>>,
  getKey: (entity: Entity) => Key,
): Map<Key, Entity[]> {
  const groups = new Map<Key, Entity[]>();
  for (const entity of Object.values(entities)) {
    const group = groups.get(getKey(entity));
    if (group) group.push(entity);
    else groups.set(getKey(entity), [entity]);
  }
  groups.forEach((group) => group.sort(compareSortIndexes));
  return groups;
}

/** The folders from the top level down to `folderId`, inclusive; empty for a deleted folder. */
export function listFolderPath(folders: Folders, folderId: string | null): Folder[] {
  const folder = folderId === null ? undefined : folders[folderId];
  return folder ? [...listFolderPath(folders, folder.parentId), folder] : [];
}

/** The ids of `folderIds` that exist and of all their descendants. */
export function collectSubtreeIds(folders: Folders, folderIds: string[]): Set<string> {
  const childrenByParentId = groupSorted(folders, (folder) => folder.parentId);
  const subtreeIds = new Set(folderIds.filter((folderId) => folderId in folders));
  // Iterating over a Set also visits the values that the loop adds.
  for (const folderId of subtreeIds) {
    childrenByParentId.get(folderId)?.forEach((child) => subtreeIds.add(child.id));
  }
  return subtreeIds;
}

export type LinkedRoot = Folder & { bookmark: string };

export function isLinkedRoot(folder: Folder): folder is LinkedRoot {
  return folder.bookmark !== null;
}

/** The folder that holds the bookmark for `folderId`; null outside a linked tree. */
export function findLinkedRoot(folders: Folders, folderId: string): LinkedRoot | null {
  return listFolderPath(folders, folderId).find(isLinkedRoot) ?? null;
}
