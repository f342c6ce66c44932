import { createFolder } from './createEntities';
import { deriveFolderName } from './names';
import { compareSortIndexes, getNextSortIndex } from './ordering';
import type { EntityContext, Folder, Library } from './types';

type Folders = Library['folders'];

/**
 * The destination folders of one import. A new folder is saved only with its first item, so that an
 * import that adds nothing leaves nothing.
 */
export interface ImportFolders {
  /** The id of the folder at `names` under `parentId`. A local folder of that name is reused. */
  resolveFolderId(parentId: string | null, names: string[]): string | null;
  /** The folders to save with an item in `folderId`; null when the learner deleted one of them. */
  listUnsavedFolders(folders: Folders, folderId: string | null): Folder[] | null;
  markSaved(folders: Folder[]): void;
}

export function createImportFolders(storedFolders: Folders, context: EntityContext): ImportFolders {
  const unsavedFolders = new Map<string, Folder>();
  const folderIdsByLocation = new Map(
    Object.values(storedFolders)
      .filter((folder) => folder.kind === 'local')
      .sort(compareSortIndexes)
      .map((folder) => [`${folder.parentId}/${folder.name}`, folder.id]),
  );
  let sortIndex = getNextSortIndex(storedFolders);

  function resolveChildId(parentId: string | null, directoryName: string): string {
    const name = deriveFolderName(directoryName, context.untitledName);
    const location = `${parentId}/${name}`;
    const knownId = folderIdsByLocation.get(location);
    if (knownId !== undefined) return knownId;

    const id = context.createId();
    folderIdsByLocation.set(location, id);
    unsavedFolders.set(
      id,
      createFolder({ id, name, parentId, sortIndex: sortIndex++, createdAt: context.createdAt }),
    );
    return id;
  }

  function listUnsavedFolders(folders: Folders, folderId: string | null): Folder[] | null {
    if (folderId === null || folderId in folders) return [];
    const folder = unsavedFolders.get(folderId);
    const ancestors = folder && listUnsavedFolders(folders, folder.parentId);
    return ancestors ? [...ancestors, folder] : null;
  }

  return {
    resolveFolderId: (parentId, names) => names.reduce<string | null>(resolveChildId, parentId),
    listUnsavedFolders,
    markSaved: (folders) => folders.forEach((folder) => unsavedFolders.delete(folder.id)),
  };
}
