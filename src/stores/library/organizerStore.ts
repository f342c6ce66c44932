import { createStore, type StoreApi } from 'zustand/vanilla';

import { planItemUpdate } from '../../domain/library/applyChange';
import { createFolder } from '../../domain/library/createEntities';
import { MAX_FOLDER_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../domain/library/limits';
import { normalizeName } from '../../domain/library/names';
import { getNextSortIndex } from '../../domain/library/ordering';
import { planDeletion, type LibrarySelection } from '../../domain/library/planDeletion';
import {
  isLocalFolder,
  planFolderMove,
  planItemMove,
  planReorder,
} from '../../domain/library/planMoves';
import type { Library, LibraryChange } from '../../domain/library/types';
import { createEntityContext, type LibraryDependencies } from './dependencies';
import { describeNameProblem } from './describeProblems';
import { deleteStoredFiles } from './mediaFiles';

/**
 * Each action is one transaction and resolves to whether it was saved. None rejects: an invalid
 * name or a failed write shows a toast. A null `parentId` is the top level.
 */
interface OrganizerState {
  /** Resolves to the new folder's id, or to null. */
  createFolder(name: string, parentId: string | null): Promise<string | null>;
  renameFolder(folderId: string, name: string): Promise<boolean>;
  moveFolder(folderId: string, parentId: string | null): Promise<boolean>;
  renameItem(itemId: string, title: string): Promise<boolean>;
  /** Linked items stay in their folder. */
  moveItems(itemIds: string[], folderId: string): Promise<boolean>;
  reorderItems(folderId: string, orderedItemIds: string[]): Promise<boolean>;
  /** The caller asks first, with `summarizeDeletion`. */
  deleteSelection(selection: LibrarySelection): Promise<boolean>;
}

export type OrganizerStore = StoreApi<OrganizerState>;

export function createOrganizerStore({
  services,
  library,
  folderExpansion,
  grants,
  toast,
}: LibraryDependencies): OrganizerStore {
  async function saveChange<Change extends LibraryChange>(
    planChange: (current: Library) => Change | null,
  ): Promise<Change | null> {
    try {
      return await library.getState().commitChange(planChange);
    } catch (error) {
      toast.getState().reportSaveFailure(error);
      return null;
    }
  }

  /** Reveals `folderId` after the save, so that the learner sees where the content went. */
  async function saveAndReveal(
    folderId: string | null,
    planChange: (current: Library) => LibraryChange | null,
  ): Promise<boolean> {
    const isSaved = (await saveChange(planChange)) !== null;
    if (isSaved && folderId !== null) folderExpansion.getState().revealFolder(folderId);
    return isSaved;
  }

  function validateName(name: string, maximumLength: number): boolean {
    const message = describeNameProblem(name, maximumLength);
    if (message !== null) toast.getState().showToast({ kind: 'error', message });
    return message === null;
  }

  return createStore<OrganizerState>(() => ({
    async createFolder(name, parentId) {
      if (!validateName(name, MAX_FOLDER_NAME_LENGTH)) return null;
      const { createId, createdAt } = createEntityContext(services);
      const id = createId();
      const isSaved = await saveAndReveal(id, ({ folders }) => {
        if (parentId !== null && !isLocalFolder(folders, parentId)) return null;
        const sortIndex = getNextSortIndex(folders);
        return {
          folders: [
            createFolder({ id, name: normalizeName(name), parentId, sortIndex, createdAt }),
          ],
        };
      });
      return isSaved ? id : null;
    },
    async renameFolder(folderId, name) {
      if (!validateName(name, MAX_FOLDER_NAME_LENGTH)) return false;
      const change = await saveChange(({ folders }) =>
        folderId in folders
          ? { folders: [{ ...folders[folderId], name: normalizeName(name) }] }
          : null,
      );
      return change !== null;
    },
    moveFolder: (folderId, parentId) =>
      saveAndReveal(parentId, (current) => planFolderMove(current, folderId, parentId)),
    async renameItem(itemId, title) {
      if (!validateName(title, MAX_TITLE_LENGTH)) return false;
      const change = await saveChange((current) =>
        planItemUpdate(current, itemId, { title: normalizeName(title) }),
      );
      return change !== null;
    },
    moveItems: (itemIds, folderId) =>
      saveAndReveal(folderId, (current) => planItemMove(current, itemIds, folderId)),
    async reorderItems(folderId, orderedItemIds) {
      return (
        (await saveChange((current) => planReorder(current, folderId, orderedItemIds))) !== null
      );
    },
    async deleteSelection(selection) {
      // The records go first: an interruption then leaves only files, which the next launch removes.
      const deletion = await saveChange((current) => planDeletion(current, selection));
      if (deletion === null) return false;
      for (const bookmark of deletion.bookmarks) await grants.releaseUnusedBookmark(bookmark);
      await deleteStoredFiles(services.fileStorage, deletion.storedPaths);
      return true;
    },
  }));
}
