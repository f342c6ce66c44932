import { getExtension } from '../../domain/library/fileNames';
import type { Library } from '../../domain/library/types';
import type { FileStorage } from '../../services/fileStorage/FileStorage';

export const MEDIA_DIRECTORY = 'media';
/** Holds files that are still being written. Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** The user's file name never becomes a path. The extension stays because iOS selects by it. */
export function getStoredPath(directory: string, fileId: string, sourceName: string): string {
  const extension = getExtension(sourceName);
  return extension === '' ? `${directory}/${fileId}` : `${directory}/${fileId}.${extension}`;
}

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export async function deleteStoredFiles(
  fileStorage: FileStorage,
  relativePaths: string[],
): Promise<void> {
  for (const relativePath of relativePaths) {
    await fileStorage.deleteFile(relativePath).catch(() => undefined);
  }
}

/** The files that no item refers to. Call it only while nothing writes media files. */
export async function listOrphanFiles(
  fileStorage: FileStorage,
  { items }: Library,
): Promise<string[]> {
  const recordedPaths = new Set(
    Object.values(items)
      .filter((item) => !item.linked)
      .map((item) => item.fileUri),
  );
  const listings = await Promise.all(
    [TEMPORARY_DIRECTORY, MEDIA_DIRECTORY].map((directory) =>
      fileStorage.listFiles(directory).catch(() => []),
    ),
  );
  return listings
    .flat()
    .map((file) => file.relativePath)
    .filter((relativePath) => !recordedPaths.has(relativePath));
}
