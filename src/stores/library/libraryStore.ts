import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '../../database/connection';
import { readLibrary, writeLibraryChange } from '../../database/libraryRepository';
import { applyChange, planItemUpdate } from '../../domain/library/applyChange';
import type { ItemChanges, Library, LibraryChange } from '../../domain/library/types';
import { createEventEmitter, type Unsubscribe } from '../../utils/eventEmitter';
import { createTaskQueue } from '../../utils/taskQueue';

interface LibraryState extends Library {
  /** Does nothing for a deleted item. Rejects when the write fails. */
  updateItem(itemId: string, changes: ItemChanges): Promise<void>;
  /**
   * The only write path. `planChange` runs after all earlier changes have been applied, so it never
   * sees stale data; null cancels. The state changes only after the transaction has committed.
   */
  commitChange<Change extends LibraryChange>(
    planChange: (library: Library) => Change | null | Promise<Change | null>,
  ): Promise<Change | null>;
  /** `listener` runs after each commit, just before `folders` and `items` change. */
  addChangeListener(listener: (change: LibraryChange) => void): Unsubscribe;
}

export type LibraryStore = StoreApi<LibraryState>;

export async function createLibraryStore(connection: Connection): Promise<LibraryStore> {
  const storedLibrary = await connection.runQuery(readLibrary);
  const enqueueTask = createTaskQueue();
  const changeEvents = createEventEmitter<LibraryChange>();

  return createStore<LibraryState>((set, get) => ({
    ...storedLibrary,
    async updateItem(itemId, changes) {
      await get().commitChange((library) => planItemUpdate(library, itemId, changes));
    },
    commitChange: (planChange) =>
      enqueueTask(async () => {
        const change = await planChange(get());
        if (change === null) return null;
        await connection.runTransaction((database) => writeLibraryChange(database, change));
        changeEvents.emitEvent(change);
        set(applyChange(get(), change));
        return change;
      }),
    addChangeListener: changeEvents.addListener,
  }));
}
