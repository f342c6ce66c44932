import { readExclusions } from '../../database/linkRepository';
import { splitIntoBatches } from '../../domain/library/batches';
import { isSubtitleFile } from '../../domain/library/fileNames';
import { collectSubtreeIds } from '../../domain/library/folderTree';
import { listDirectoryPaths } from '../../domain/library/linkMatching';
import { planRescan } from '../../domain/library/planRescan';
import { createSubtitleMatcher } from '../../domain/library/subtitleMatching';
import type { Folder, Library, MediaItem, ScannedFile } from '../../domain/library/types';
import type { MediaProbe } from '../../services/audioAnalyzer/AudioAnalyzer';
import { createEntityContext, type LibraryDependencies } from './dependencies';
import { probeMedia } from './probeMedia';

interface LinkedSubtitle {
  file: ScannedFile;
  itemId: string;
  /** False when an earlier scan has offered it. */
  isNew: boolean;
}

function listTreeItems({ folders, items }: Library, rootFolderId: string): MediaItem[] {
  const subtreeIds = collectSubtreeIds(folders, [rootFolderId]);
  return Object.values(items).filter((item) => subtreeIds.has(item.folderId));
}

/** Saves the result of a scan. `getRoot` returns the root to save, or null if it was deleted. */
export async function saveScan(
  { services, connection, library }: LibraryDependencies,
  rootFolderId: string,
  files: ScannedFile[],
  getRoot: (current: Library) => Folder | null,
): Promise<void> {
  await library.getState().commitChange(async (current) => {
    const root = getRoot(current);
    if (root === null) return null;
    // Read in the write queue, so that an item deleted during the scan is not added again.
    const exclusions = await connection.runQuery((database) =>
      readExclusions(database, rootFolderId),
    );
    return planRescan(current, root, files, exclusions, createEntityContext(services));
  });
}

/** The subtitle files whose item has none. Each is recorded, so that it is new only once. */
export async function collectSubtitles(
  { connection, library }: LibraryDependencies,
  rootFolderId: string,
  files: ScannedFile[],
): Promise<LinkedSubtitle[]> {
  const exclusions = await connection.runQuery((database) =>
    readExclusions(database, rootFolderId),
  );
  const offeredPaths = new Set(exclusions.map((exclusion) => exclusion.relativePath));
  const { folders } = library.getState();
  const folderIdsByPath = new Map(
    [...collectSubtreeIds(folders, [rootFolderId])].map((id) => [folders[id].relativePath, id]),
  );
  const matchSubtitle = createSubtitleMatcher(listTreeItems(library.getState(), rootFolderId));
  const subtitles = files
    .filter((file) => isSubtitleFile(file.name))
    .flatMap((file) => {
      const folderId = folderIdsByPath.get(listDirectoryPaths(file).at(-1) ?? '') ?? null;
      const item = matchSubtitle(file.name, folderId);
      const isOffered = item?.available && item.segSource !== 'subtitle';
      return isOffered
        ? [{ file, itemId: item.id, isNew: !offeredPaths.has(file.relativePath) }]
        : [];
    });

  const newExclusions = subtitles
    .filter(({ isNew }) => isNew)
    .map(({ file }) => ({ rootFolderId, relativePath: file.relativePath }));
  await library
    .getState()
    .commitChange((current) =>
      newExclusions.length > 0 && rootFolderId in current.folders
        ? { exclusions: newExclusions }
        : null,
    );
  return subtitles;
}

/** An item with sentences is probed when it opens, which also clamps them to the duration. */
function needsProbe(item: MediaItem | undefined): boolean {
  return item?.durationMs === null && item.sentenceCount === 0;
}

/** Probes the files that are on the device. A cloud file is never downloaded for its duration. */
export async function probeDurations(
  { services, library }: LibraryDependencies,
  rootFolderId: string,
  files: ScannedFile[],
): Promise<void> {
  const itemIdsByPath = new Map(
    listTreeItems(library.getState(), rootFolderId)
      .filter(needsProbe)
      .map((item) => [item.fileUri, item.id]),
  );
  const targets = files.flatMap(({ relativePath, uri, isDownloaded }) => {
    const itemId = itemIdsByPath.get(relativePath);
    return itemId !== undefined && isDownloaded ? [{ itemId, uri }] : [];
  });

  for (const batch of splitIntoBatches(targets)) {
    const probes: { itemId: string; probe: MediaProbe }[] = [];
    for (const { itemId, uri } of batch) {
      if (!needsProbe(library.getState().items[itemId])) continue;
      const result = await probeMedia(services.audioAnalyzer, uri);
      if (result.ok) probes.push({ itemId, probe: result.probe });
    }
    await library.getState().commitChange(({ items }) => {
      const probedItems = probes
        .filter(({ itemId }) => needsProbe(items[itemId]))
        .map(({ itemId, probe }) => ({ ...items[itemId], ...probe }));
      return probedItems.length > 0 ? { items: probedItems } : null;
    });
  }
}
