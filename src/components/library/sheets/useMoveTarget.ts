import { useAppStore } from '../../../hooks/useStores';
import { useLibraryUi, type ActionTarget } from '../libraryUiStore';

/** Returns the function that moves `target`. Only a folder can move to the top level, `null`. */
export function useMoveTarget(): (target: ActionTarget, folderId: string | null) => Promise<void> {
  const { moveFolder, moveItems } = useAppStore('organizer', (state) => state);
  const setSelection = useLibraryUi((state) => state.setSelection);

  return async (target, folderId) => {
    if ('folder' in target) {
      await moveFolder(target.folder.id, folderId);
      return;
    }
    const itemIds = target.items.map((item) => item.id);
    if (folderId !== null && (await moveItems(itemIds, folderId))) setSelection([]);
  };
}
