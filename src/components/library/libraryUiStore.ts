import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Folder, MediaItem } from '../../domain/library/types';

/** What a move or a deletion applies to. */
export type ActionTarget = { folder: Folder } | { items: MediaItem[] };

/** Each request carries a snapshot, so that a sheet is unchanged while it slides out. */
export type SheetRequest =
  | { kind: 'add' }
  | { kind: 'folderActions'; folder: Folder }
  | { kind: 'itemActions'; item: MediaItem }
  /** `movedTarget` is moved into the new folder. */
  | { kind: 'createFolder'; parent: Folder | null; movedTarget?: ActionTarget }
  | { kind: 'renameFolder'; folder: Folder }
  | { kind: 'renameItem'; item: MediaItem }
  | { kind: 'move'; target: ActionTarget };

export interface ReorderRequest {
  folder: Folder;
  /** The item to open the list at. */
  itemId?: string;
}

interface LibraryUiState {
  sheet: SheetRequest | null;
  /** Null while the search field is closed. */
  query: string | null;
  /** Selection mode lasts while this is not empty. */
  selectedItemIds: ReadonlySet<string>;
  reorder: ReorderRequest | null;
  setSheet(sheet: SheetRequest | null): void;
  setQuery(query: string | null): void;
  setSelection(itemIds: string[]): void;
  toggleSelection(itemId: string): void;
  setReorder(reorder: ReorderRequest | null): void;
}

/** The state of the Library screen alone. A row subscribes only to the part that it draws. */
export function createLibraryUiStore(): StoreApi<LibraryUiState> {
  return createStore<LibraryUiState>((set, get) => ({
    sheet: null,
    query: null,
    selectedItemIds: new Set(),
    reorder: null,
    setSheet: (sheet) => set({ sheet }),
    setQuery: (query) => set({ query }),
    setSelection: (itemIds) => set({ selectedItemIds: new Set(itemIds) }),
    toggleSelection(itemId) {
      const selectedItemIds = new Set(get().selectedItemIds);
      if (!selectedItemIds.delete(itemId)) selectedItemIds.add(itemId);
      set({ selectedItemIds });
    },
    setReorder: (reorder) => set({ reorder }),
  }));
}

/** The children of a `Sheet` render in a portal, outside this context. */
export const LibraryUiContext = createContext<StoreApi<LibraryUiState> | null>(null);

export function useLibraryUi<Selection>(selector: (state: LibraryUiState) => Selection): Selection {
  const store = useContext(LibraryUiContext);
  if (!store) throw new Error('useLibraryUi requires a LibraryUiContext provider');
  return useStore(store, selector);
}
