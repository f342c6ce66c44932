import { groupSorted } from './folderTree';
import type { Folder, Library, MediaItem } from './types';

/** Covers a folder and all its descendants. */
interface FolderTotals {
  itemCount: number;
  /** The sum of the known durations. */
  durationMs: number;
}

/** `depth` is 0 for a top-level folder and 1 for its content. */
export type LibraryRow = { key: string; depth: number } & (
  | ({ kind: 'folder'; folder: Folder; isExpanded: boolean } & FolderTotals)
  | { kind: 'item'; item: MediaItem }
  /** The only child of an expanded folder that has no content. */
  | { kind: 'emptyFolder'; folder: Folder }
);

/** The visible rows of the tree: each expanded folder is followed by its folders, then its items. */
export function listVisibleRows(
  { folders, items }: Library,
  expandedFolderIds: ReadonlySet<string>,
): LibraryRow[] {
  const foldersByParentId = groupSorted(folders, (folder) => folder.parentId);
  const itemsByFolderId = groupSorted(items, (item) => item.folderId);

  function computeTotals(folderId: string): FolderTotals {
    const ownItems = itemsByFolderId.get(folderId) ?? [];
    const totals = {
      itemCount: ownItems.length,
      durationMs: ownItems.reduce((totalMs, item) => totalMs + (item.durationMs ?? 0), 0),
    };
    for (const child of foldersByParentId.get(folderId) ?? []) {
      const childTotals = computeTotals(child.id);
      totals.itemCount += childTotals.itemCount;
      totals.durationMs += childTotals.durationMs;
    }
    return totals;
  }

  const rows: LibraryRow[] = [];
  function appendFolder(folder: Folder, depth: number): void {
    const isExpanded = expandedFolderIds.has(folder.id);
    rows.push({
      kind: 'folder',
      key: folder.id,
      depth,
      folder,
      isExpanded,
      ...computeTotals(folder.id),
    });
    if (!isExpanded) return;

    const rowCount = rows.length;
    foldersByParentId.get(folder.id)?.forEach((child) => appendFolder(child, depth + 1));
    itemsByFolderId
      .get(folder.id)
      ?.forEach((item) => rows.push({ kind: 'item', key: item.id, depth: depth + 1, item }));
    if (rows.length === rowCount)
      rows.push({ kind: 'emptyFolder', key: `${folder.id}:empty`, depth: depth + 1, folder });
  }

  foldersByParentId.get(null)?.forEach((folder) => appendFolder(folder, 0));
  return rows;
}
