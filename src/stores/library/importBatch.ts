import { createItem } from '../../domain/library/createEntities';
import type { ImportFolders } from '../../domain/library/importFolders';
import { getNextSortIndex } from '../../domain/library/ordering';
import type { Folder, Library, MediaItem } from '../../domain/library/types';
import { copyMediaFile } from './copyMediaFile';
import { createEntityContext, type LibraryDependencies } from './dependencies';
import type { EntryList, EntryProgress, SourceFile } from './importEntries';
import { deleteStoredFiles } from './mediaFiles';

export interface ImportTask {
  entryId: string;
  file: SourceFile;
  folderId: string;
}

interface CopiedTask {
  entryId: string;
  item: MediaItem;
}

interface BatchContext {
  entryList: EntryList;
  importFolders: ImportFolders;
}

function getDuplicateKey(folderId: string, fileName: string, sizeBytes: number | null): string {
  return `${folderId}/${sizeBytes}/${fileName.normalize('NFC')}`;
}

async function copyTask(
  { services, library }: LibraryDependencies,
  { entryList, importFolders }: BatchContext,
  { entryId, file, folderId }: ImportTask,
  duplicateKeys: Set<string>,
): Promise<CopiedTask[]> {
  const copy = new AbortController();
  if (entryList.getEntry(entryId)?.status !== 'waiting') return [];
  if (importFolders.listUnsavedFolders(library.getState().folders, folderId) === null) {
    entryList.updateEntry(entryId, { status: 'cancelled' });
    return [];
  }
  if (duplicateKeys.has(getDuplicateKey(folderId, file.name, file.sizeBytes))) {
    entryList.updateEntry(entryId, { status: 'duplicate' });
    return [];
  }

  const reportProgress = (copiedBytes: number): void => {
    if (!copy.signal.aborted) entryList.updateEntry(entryId, { status: 'copying', copiedBytes });
  };
  reportProgress(0);
  const unsubscribe = entryList.store.subscribe(() => {
    if (entryList.getEntry(entryId)?.status !== 'copying') copy.abort();
  });
  const result = await copyMediaFile(services, file, {
    signal: copy.signal,
    onProgress: reportProgress,
  });
  unsubscribe();
  if (!result.ok) {
    if (!copy.signal.aborted)
      entryList.updateEntry(entryId, { status: 'rejected', reason: result.reason });
    return [];
  }

  // The size of a file whose provider reports none is known only now.
  const duplicateKey = getDuplicateKey(folderId, file.name, result.media.sizeBytes);
  if (duplicateKeys.has(duplicateKey)) entryList.updateEntry(entryId, { status: 'duplicate' });
  duplicateKeys.add(duplicateKey);
  const { createId, createdAt } = createEntityContext(services);
  const item = createItem({
    ...result.media,
    id: createId(),
    folderId,
    fileName: file.name,
    sortIndex: 0,
    createdAt,
  });
  return [{ entryId, item }];
}

/** Leaves out the files that were cancelled, or whose folder was deleted, during the copy. */
function planRecords(
  library: Library,
  { entryList, importFolders }: BatchContext,
  copiedTasks: CopiedTask[],
): { folders: Folder[]; items: MediaItem[] } | null {
  const folders = new Set<Folder>();
  const items: MediaItem[] = [];
  const firstSortIndex = getNextSortIndex(library.items);
  for (const { entryId, item } of copiedTasks) {
    const unsavedFolders = importFolders.listUnsavedFolders(library.folders, item.folderId);
    if (unsavedFolders === null || entryList.getEntry(entryId)?.status !== 'copying') continue;
    unsavedFolders.forEach((folder) => folders.add(folder));
    items.push({ ...item, sortIndex: firstSortIndex + items.length });
  }
  return items.length > 0 ? { folders: [...folders], items } : null;
}

/** Copies the files of `tasks`, records them in one transaction and returns the new items' ids. */
export async function importBatch(
  dependencies: LibraryDependencies,
  context: BatchContext,
  tasks: ImportTask[],
): Promise<string[]> {
  const { services, library } = dependencies;
  const { entryList, importFolders } = context;
  const duplicateKeys = new Set(
    Object.values(library.getState().items).map((item) =>
      getDuplicateKey(item.folderId, item.fileName, item.sizeBytes),
    ),
  );
  const copiedTasks: CopiedTask[] = [];
  for (const task of tasks) {
    copiedTasks.push(...(await copyTask(dependencies, context, task, duplicateKeys)));
    await services.fileStorage.discardTemporaryCopy(task.file).catch(() => undefined);
  }

  let unrecordedProgress: EntryProgress = { status: 'cancelled' };
  const change = await library
    .getState()
    .commitChange((current) => planRecords(current, context, copiedTasks))
    .catch(() => {
      unrecordedProgress = { status: 'rejected', reason: 'saveFailed' };
      return null;
    });
  importFolders.markSaved(change?.folders ?? []);

  const recordedIds = new Set(change?.items.map((item) => item.id));
  for (const { entryId, item } of copiedTasks) {
    if (recordedIds.has(item.id)) {
      entryList.updateEntry(entryId, { status: 'imported', itemId: item.id });
      continue;
    }
    await deleteStoredFiles(services.fileStorage, [item.fileUri]);
    if (entryList.getEntry(entryId)?.status === 'copying') {
      entryList.updateEntry(entryId, unrecordedProgress);
    }
  }
  return [...recordedIds];
}
