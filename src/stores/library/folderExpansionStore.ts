import { createStore, type StoreApi } from 'zustand/vanilla';

import { listFolderPath } from '../../domain/library/folderTree';
import { findContinueItem } from '../../domain/library/itemQueries';
import { listMoveDestinations } from '../../domain/library/planMoves';
import type { Library } from '../../domain/library/types';
import type { LibraryStore } from './libraryStore';

interface FolderExpansionState {
  /** In the order in which they were expanded. */
  expandedFolderIds: ReadonlySet<string>;
  /** Expanding a linked folder rescans it. */
  toggleFolder(folderId: string): void;
  /** Expands a folder and its ancestors. */
  revealFolder(folderId: string): void;
}

export type FolderExpansionStore = StoreApi<FolderExpansionState>;

/** A library with at most this many folders and items starts with every local folder expanded. */
export const SMALL_LIBRARY_ROW_COUNT = 24;

/** Ends with the folders around the lesson played last, or else with the first local folder. */
function listInitialFolderIds({ folders, items }: Library): string[] {
  const folderId =
    findContinueItem(items)?.folderId ?? listMoveDestinations(folders).at(0)?.folder.id ?? null;
  const currentPath = listFolderPath(folders, folderId);
  const rowCount = Object.keys(folders).length + Object.keys(items).length;
  const otherFolders =
    rowCount <= SMALL_LIBRARY_ROW_COUNT
      ? Object.values(folders).filter((folder) => !currentPath.includes(folder))
      : [];
  return [...otherFolders, ...currentPath]
    .filter((folder) => folder.kind === 'local')
    .map((folder) => folder.id);
}

export function createFolderExpansionStore(library: LibraryStore): FolderExpansionStore {
  return createStore<FolderExpansionState>((set, get) => ({
    expandedFolderIds: new Set(listInitialFolderIds(library.getState())),
    toggleFolder(folderId) {
      const expandedFolderIds = new Set(get().expandedFolderIds);
      if (!expandedFolderIds.delete(folderId)) expandedFolderIds.add(folderId);
      set({ expandedFolderIds });
    },
    revealFolder(folderId) {
      const pathIds = listFolderPath(library.getState().folders, folderId).map(
        (folder) => folder.id,
      );
      const otherIds = [...get().expandedFolderIds].filter((id) => !pathIds.includes(id));
      set({ expandedFolderIds: new Set([...otherIds, ...pathIds]) });
    },
  }));
}
