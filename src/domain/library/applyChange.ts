import type { ItemChanges, Library, LibraryChange } from './types';

/** Returns `records` itself when nothing changes, so that its subscribers do not render. */
function updateRecords<Entity extends { id: string }>(
  records: Readonly<Record<string, Entity>>,
  savedEntities: Entity[] = [],
  deletedIds: string[] = [],
): Readonly<Record<string, Entity>> {
  if (savedEntities.length === 0 && deletedIds.length === 0) return records;
  const nextRecords = { ...records };
  for (const entity of savedEntities) nextRecords[entity.id] = entity;
  for (const id of deletedIds) delete nextRecords[id];
  return nextRecords;
}

export function applyChange(library: Library, change: LibraryChange): Library {
  return {
    folders: updateRecords(library.folders, change.folders, change.deletedFolderIds),
    items: updateRecords(library.items, change.items, change.deletedItemIds),
  };
}

/** Null when the item was deleted. */
export function planItemUpdate(
  library: Library,
  itemId: string,
  changes: ItemChanges,
): LibraryChange | null {
  const item = library.items[itemId];
  return item ? { items: [{ ...item, ...changes }] } : null;
}
