import { createStore, type StoreApi } from 'zustand/vanilla';

import { findLinkedRoot } from '../../domain/library/folderTree';
import { createItemExclusion } from '../../domain/library/linkMatching';
import type { Library, LibraryChange, MediaItem } from '../../domain/library/types';
import { copyMediaFile, type CopiedMedia } from './copyMediaFile';
import type { LibraryDependencies } from './dependencies';
import { describeRejection } from './describeProblems';
import type { RejectionReason } from './importEntries';
import { deleteStoredFiles } from './mediaFiles';

interface LinkedCopyState {
  /** The progress of each running copy, 0..1. */
  progressByItemId: Readonly<Record<string, number>>;
  /**
   * Turns a linked item into a local one with the same id, folder, sentences and progress. Resolves
   * to whether it did; a failure shows a toast.
   */
  importLinkedCopy(itemId: string): Promise<boolean>;
}

export type LinkedCopyStore = StoreApi<LinkedCopyState>;

/** The original is excluded, or the next rescan would add it as a second item. */
function planLocalCopy(
  { folders, items }: Library,
  itemId: string,
  { fileUri, sizeBytes }: CopiedMedia,
): LibraryChange | null {
  const item = items[itemId];
  const root = item?.linked ? findLinkedRoot(folders, item.folderId) : null;
  if (root === null) return null;
  return {
    items: [
      {
        ...item,
        fileUri,
        sizeBytes,
        linked: false,
        available: true,
        downloaded: true,
        seekAccuracy: 'unchecked',
      },
    ],
    exclusions: [createItemExclusion(root.id, item)],
  };
}

export function createLinkedCopyStore({
  services,
  library,
  locator,
  analysis,
  toast,
}: LibraryDependencies): LinkedCopyStore {
  function reportRejection(item: MediaItem, reason: RejectionReason): false {
    toast
      .getState()
      .showToast({ kind: 'error', message: describeRejection(reason, item.fileName) });
    return false;
  }

  function setProgress(itemId: string, fraction: number | null): void {
    const progressByItemId = { ...store.getState().progressByItemId };
    if (fraction === null) delete progressByItemId[itemId];
    else progressByItemId[itemId] = fraction;
    store.setState({ progressByItemId });
  }

  async function copyItem(item: MediaItem): Promise<boolean> {
    const source = await locator.locateMedia(item.id);
    if (source.status !== 'ready')
      return reportRejection(
        item,
        source.status === 'unplayable' ? 'undecodable' : 'sourceUnavailable',
      );
    const result = await copyMediaFile(
      services,
      {
        uri: source.uri,
        name: item.fileName,
        sizeBytes: item.sizeBytes || null,
        isTemporaryCopy: false,
      },
      {
        onProgress: (copiedBytes) =>
          setProgress(item.id, item.sizeBytes > 0 ? Math.min(1, copiedBytes / item.sizeBytes) : 0),
      },
    );
    if (!result.ok) return reportRejection(item, result.reason);

    const change = await library
      .getState()
      .commitChange((current) => planLocalCopy(current, item.id, result.media))
      .catch(toast.getState().reportSaveFailure);
    if (change) analysis.getState().enqueueItems([item.id]);
    else await deleteStoredFiles(services.fileStorage, [result.media.fileUri]);
    return Boolean(change);
  }

  const store = createStore<LinkedCopyState>((_set, get) => ({
    progressByItemId: {},
    async importLinkedCopy(itemId) {
      const item = library.getState().items[itemId];
      if (!item?.linked || itemId in get().progressByItemId) return false;
      setProgress(itemId, 0);
      return copyItem(item).finally(() => setProgress(itemId, null));
    },
  }));
  return store;
}
