import { createFolder, createItem } from './createEntities';
import { guessMediaType } from './fileNames';
import { collectSubtreeIds, listFolderPath } from './folderTree';
import { hasNewContent, listDirectoryPaths, matchLinkedFiles } from './linkMatching';
import { deriveFolderName } from './names';
import { getNextSortIndex } from './ordering';
import type {
  EntityContext,
  Folder,
  Library,
  LibraryChange,
  LinkExclusion,
  MediaItem,
  ScannedFile,
} from './types';

interface RescanPlan extends Required<
  Pick<LibraryChange, 'folders' | 'items' | 'deletedFolderIds'>
> {
  /** How many of the existing items were found. */
  matchedCount: number;
}

function refreshItem(item: MediaItem, file: ScannedFile, folderId: string): MediaItem {
  const sizeBytes = file.sizeBytes || item.sizeBytes;
  return {
    ...item,
    ...(hasNewContent(item, sizeBytes) && {
      durationMs: null,
      hasWaveform: false,
      seekAccuracy: 'unchecked',
    }),
    folderId,
    fileUri: file.relativePath,
    sizeBytes,
    available: true,
    downloaded: file.isDownloaded,
  };
}

function hasChanged<Entity extends object>(previous: Entity | undefined, next: Entity): boolean {
  return (Object.keys(next) as (keyof Entity)[]).some((key) => previous?.[key] !== next[key]);
}

/**
 * Brings the tree under `root`, which need not be saved yet, in line with `scannedFiles`. No item is
 * deleted: one whose file is missing becomes unavailable. The plan holds only rows that change.
 */
export function planRescan(
  library: Library,
  root: Folder,
  scannedFiles: ScannedFile[],
  exclusions: LinkExclusion[],
  { createId, createdAt, untitledName }: EntityContext,
): RescanPlan {
  const subtreeIds = collectSubtreeIds(library.folders, [root.id]);
  const storedItems = Object.values(library.items).filter((item) => subtreeIds.has(item.folderId));
  const foundPaths = new Set(['', ...scannedFiles.flatMap(listDirectoryPaths)]);
  const foldersByPath = new Map<string, Folder>();
  for (const folder of [...[...subtreeIds].map((id) => library.folders[id]), root]) {
    const path = folder.relativePath ?? '';
    foldersByPath.set(path, { ...folder, available: foundPaths.has(path) });
  }

  let folderSortIndex = getNextSortIndex(library.folders);
  function ensureFolder(file: ScannedFile): string {
    let parentId = root.id;
    listDirectoryPaths(file).forEach((relativePath, depth) => {
      const folder =
        foldersByPath.get(relativePath) ??
        createFolder({
          id: createId(),
          name: deriveFolderName(file.directoryNames[depth - 1], untitledName),
          parentId,
          kind: 'linked',
          relativePath,
          sortIndex: folderSortIndex++,
          createdAt,
        });
      foldersByPath.set(relativePath, folder);
      parentId = folder.id;
    });
    return parentId;
  }

  const linkedItems = storedItems.filter((item) => item.linked);
  const matches = matchLinkedFiles(linkedItems, exclusions, scannedFiles);
  const itemsById = new Map(
    storedItems.map((item) => [item.id, { ...item, available: !item.linked }]),
  );
  let itemSortIndex = getNextSortIndex(library.items);
  for (const { file, item: storedItem } of matches) {
    const mediaType = guessMediaType(file.name);
    if (mediaType === null) continue;
    const folderId = ensureFolder(file);
    const item =
      storedItem ??
      createItem({
        id: createId(),
        folderId,
        fileName: file.name,
        fileUri: file.relativePath,
        mediaType,
        sizeBytes: 0,
        linked: true,
        sortIndex: itemSortIndex++,
        createdAt,
      });
    itemsById.set(item.id, refreshItem(item, file, folderId));
  }

  const folders = [...foldersByPath.values()];
  const items = [...itemsById.values()];
  const foldersById = Object.fromEntries(folders.map((folder) => [folder.id, folder]));
  const occupiedFolders = new Set(
    items.flatMap((item) => listFolderPath(foldersById, item.folderId)),
  );
  return {
    folders: folders.filter((folder) => hasChanged(library.folders[folder.id], folder)),
    items: items.filter((item) => hasChanged(library.items[item.id], item)),
    // A renamed directory leaves its old folder without items.
    deletedFolderIds: folders
      .filter((folder) => !folder.available && !occupiedFolders.has(folder))
      .map((folder) => folder.id),
    matchedCount: matches.filter((match) => match.item !== null).length,
  };
}
