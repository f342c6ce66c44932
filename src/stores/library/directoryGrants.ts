import { t } from 'i18next';

import type { OpenDirectory } from '../../services/directoryAccess/DirectoryAccess';
import type { BaseDependencies } from '../createBaseStores';
import type { LibraryStore } from './libraryStore';

/**
 * On Android, equal directories share one grant, so an import that released its directory could
 * break a link to the same one. A grant is released only when nothing uses it.
 */
export interface DirectoryGrants {
  /** Resolves to null on cancellation or failure. Pass the result to `releaseDirectory`. */
  pickDirectory(): Promise<OpenDirectory | null>;
  releaseDirectory(directory: OpenDirectory): Promise<void>;
  /** For a bookmark that a folder no longer stores. */
  releaseUnusedBookmark(bookmark: string): Promise<void>;
}

export function createDirectoryGrants(
  { services: { directoryAccess }, toast }: BaseDependencies,
  library: LibraryStore,
): DirectoryGrants {
  const pickedDirectories: OpenDirectory[] = [];
  let isPicking = false;

  async function releaseUnusedBookmark(bookmark: string): Promise<void> {
    const holders = [...pickedDirectories, ...Object.values(library.getState().folders)];
    if (holders.some((holder) => holder.bookmark === bookmark)) return;
    // The release of a grant that the system has already revoked can fail.
    await directoryAccess.releaseBookmark(bookmark).catch(() => undefined);
  }

  return {
    async pickDirectory() {
      if (isPicking) return null;
      isPicking = true;
      try {
        const directory = await directoryAccess.pickDirectory();
        if (directory) pickedDirectories.push(directory);
        return directory;
      } catch {
        toast.getState().showToast({ kind: 'error', message: t('storage.pickerFailed') });
        return null;
      } finally {
        isPicking = false;
      }
    },
    releaseDirectory(directory) {
      pickedDirectories.splice(pickedDirectories.indexOf(directory), 1);
      return releaseUnusedBookmark(directory.bookmark);
    },
    releaseUnusedBookmark,
  };
}
