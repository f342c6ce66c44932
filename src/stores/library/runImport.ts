import { splitIntoBatches } from '../../domain/library/batches';
import { isSubtitleFile } from '../../domain/library/fileNames';
import { createImportFolders } from '../../domain/library/importFolders';
import { createSubtitleMatcher } from '../../domain/library/subtitleMatching';
import { createEntityContext, type LibraryDependencies } from './dependencies';
import { importBatch, type ImportTask } from './importBatch';
import type { EntryList, SourceFile } from './importEntries';

/** The folder at `names` under `parentId`, which need not exist yet. It is never the top level. */
export interface ImportDestination {
  parentId: string | null;
  names: string[];
}

export interface ImportRequest {
  destination: ImportDestination;
  sources: { entryId: string; file: SourceFile; directoryNames: string[] }[];
}

/** Prefers the destination folder, then the items of this import, then the whole library. */
function offerSubtitles(
  { library }: LibraryDependencies,
  entryList: EntryList,
  tasks: ImportTask[],
  importedIds: string[],
): void {
  const { items } = library.getState();
  const matchImported = createSubtitleMatcher(importedIds.flatMap((itemId) => items[itemId] ?? []));
  const matchAny = createSubtitleMatcher(Object.values(items));

  // A subtitle file can also arrive before its media file.
  for (const entry of entryList.store.getState().entries.values()) {
    const item = entry.status === 'subtitleUnmatched' && matchImported(entry.file.name, null);
    if (item) entryList.updateEntry(entry.id, { status: 'subtitleOffered', itemId: item.id });
  }
  for (const { entryId, file, folderId } of tasks) {
    if (entryList.getEntry(entryId)?.status !== 'waiting') continue;
    const item = matchAny(file.name, folderId) ?? matchImported(file.name, folderId);
    entryList.updateEntry(
      entryId,
      item ? { status: 'subtitleOffered', itemId: item.id } : { status: 'subtitleUnmatched' },
    );
  }
}

/** Imports the media files in order, then offers the subtitle files. Never rejects. */
export async function runImport(
  dependencies: LibraryDependencies,
  entryList: EntryList,
  { destination, sources }: ImportRequest,
): Promise<void> {
  const { services, library, analysis, folderExpansion } = dependencies;
  const importFolders = createImportFolders(
    library.getState().folders,
    createEntityContext(services),
  );

  function resolveFolderId(directoryNames: string[]): string {
    const folderId = importFolders.resolveFolderId(destination.parentId, [
      ...destination.names,
      ...directoryNames,
    ]);
    if (folderId === null) throw new Error('destination has neither parentId nor names');
    return folderId;
  }

  const tasks = sources.map(({ entryId, file, directoryNames }) => ({
    entryId,
    file,
    folderId: resolveFolderId(directoryNames),
  }));
  const importedIds: string[] = [];
  for (const batch of splitIntoBatches(tasks.filter((task) => !isSubtitleFile(task.file.name)))) {
    const itemIds = await importBatch(dependencies, { entryList, importFolders }, batch);
    if (importedIds.length === 0 && itemIds.length > 0)
      folderExpansion.getState().revealFolder(resolveFolderId([]));
    importedIds.push(...itemIds);
    analysis.getState().enqueueItems(itemIds);
  }
  offerSubtitles(
    dependencies,
    entryList,
    tasks.filter((task) => isSubtitleFile(task.file.name)),
    importedIds,
  );
}
