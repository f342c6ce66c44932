import { isHiddenName, joinPath } from '../../domain/library/fileNames';
import { MAX_DIRECTORY_DEPTH, MAX_DIRECTORY_FILE_COUNT } from '../../domain/library/limits';
import { sortByFileName } from '../../domain/library/ordering';
import type { ScannedFile } from '../../domain/library/types';
import type { DirectoryAccess } from '../../services/directoryAccess/DirectoryAccess';

/** `rootUnreadable`: the scanned directory itself. `unreadable`: one of its subdirectories. */
export type ScanProblem = 'tooManyFiles' | 'tooDeep' | 'rootUnreadable' | 'unreadable';

type ScanResult = { ok: true; files: ScannedFile[] } | { ok: false; problem: ScanProblem };

/** Lists the visible files at every level in natural order, and stops at the first limit. */
export async function scanDirectory(
  directoryAccess: DirectoryAccess,
  rootUri: string,
): Promise<ScanResult> {
  const files: ScannedFile[] = [];

  async function scanLevel(
    directoryUri: string,
    directoryNames: string[],
  ): Promise<ScanProblem | null> {
    if (directoryNames.length >= MAX_DIRECTORY_DEPTH) return 'tooDeep';
    const listing = await directoryAccess.listDirectory(directoryUri).catch(() => null);
    if (listing === null) return directoryNames.length === 0 ? 'rootUnreadable' : 'unreadable';

    const entries = listing.filter((entry) => !isHiddenName(entry.name));
    const fileEntries = entries.filter((entry) => !entry.isDirectory);
    if (files.length + fileEntries.length > MAX_DIRECTORY_FILE_COUNT) return 'tooManyFiles';
    const directoryPath = directoryNames.reduce(joinPath, '');
    for (const { name, uri, sizeBytes, isDownloaded } of sortByFileName(fileEntries)) {
      files.push({
        name,
        uri,
        sizeBytes,
        isDownloaded,
        directoryNames,
        relativePath: joinPath(directoryPath, name),
      });
    }
    for (const { name, uri } of sortByFileName(entries.filter((entry) => entry.isDirectory))) {
      const problem = await scanLevel(uri, [...directoryNames, name]);
      if (problem) return problem;
    }
    return null;
  }

  const problem = await scanLevel(rootUri, []);
  return problem ? { ok: false, problem } : { ok: true, files };
}
