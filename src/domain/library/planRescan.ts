import { createFolder, createItem } from './createEntities';
import { guessMediaType, joinPath } from './fileNames';
import { collectSubtreeIds, listFolderPath } from './folderTree';
import { deriveFolderName } from './names';
import { getNextSortIndex } from './ordering';
import type {
  EntityContext,
  Folder,
  Library,
  LibraryChange,
  MediaItem,
  ScannedFile,
} from './types';

interface RescanPlan extends Required<
  Pick<LibraryChange, 'folders' | 'items' | 'deletedFolderIds'>
> {
  /** How many of the existing items were found. */
  matchedCount: number;
}

/** The paths of the root and of each directory down to the file's own. */
export function listDirectoryPaths({ directoryNames }: ScannedFile): string[] {
  const paths = [''];
  for (const name of directoryNames) paths.push(joinPath(paths[paths.length - 1], name));
  return paths;
}

export function isExcluded(file: ScannedFile, excludedPaths: ReadonlySet<string>): boolean {
  return [file.relativePath, ...listDirectoryPaths(file)].some((path) => excludedPaths.has(path));
}

/** Pairs files with items by relative path, then by name and size. */
function matchFiles(items: MediaItem[], files: ScannedFile[]): Map<ScannedFile, MediaItem> {
  const filesByPath = new Map(files.map((file) => [file.relativePath, file]));
  const matches = new Map<ScannedFile, MediaItem>();
  const unmatchedItemsByIdentity = new Map<string, MediaItem[]>();
  for (const item of items) {
    const file = filesByPath.get(item.fileUri);
    const identity = `${item.sizeBytes}/${item.fileName}`;
    if (file) matches.set(file, item);
    else
      unmatchedItemsByIdentity.set(identity, [
        ...(unmatchedItemsByIdentity.get(identity) ?? []),
        item,
      ]);
  }
  for (const file of files.filter((candidate) => !matches.has(candidate))) {
    const item = unmatchedItemsByIdentity
      .get(`${file.sizeBytes}/${file.name.normalize('NFC')}`)
      ?.shift();
    if (item) matches.set(file, item);
  }
  return matches;
}

function refreshItem(item: MediaItem, file: ScannedFile, folderId: string): MediaItem {
  const sizeBytes = file.sizeBytes || item.sizeBytes;
  const hasNewContent = item.sizeBytes !== 0 && sizeBytes !== item.sizeBytes;
  return {
    ...item,
    ...(hasNewContent && { durationMs: null, hasWaveform: false }),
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
  excludedPaths: ReadonlySet<string>,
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

  const files = scannedFiles.filter((file) => !isExcluded(file, excludedPaths));
  const matches = matchFiles(
    storedItems.filter((item) => item.linked),
    files,
  );
  const itemsById = new Map(
    storedItems.map((item) => [item.id, { ...item, available: !item.linked }]),
  );
  let itemSortIndex = getNextSortIndex(library.items);
  for (const file of files) {
    const mediaType = guessMediaType(file.name);
    if (mediaType === null) continue;
    const folderId = ensureFolder(file);
    const item =
      matches.get(file) ??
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
    matchedCount: matches.size,
  };
}
