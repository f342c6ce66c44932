import { Directory, File, Paths } from 'expo-file-system';

import { FileAccess } from '../../../modules/file-access';
import { runNativeJob } from '../nativeModules/runNativeJob';
import { FileError, type CopyOptions, type ExternalFile, type FileStorage } from './FileStorage';
import { mapFileErrors } from './mapFileErrors';

// Both are in the document directory. expo-sqlite chooses the second name.
const STORAGE_DIRECTORY_NAME = 'storage';
const DATABASE_DIRECTORY_NAME = 'SQLite';

function getStoredUri(relativePath: string): string {
  const segments = relativePath.split('/');
  if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
    throw new FileError('ioFailed', `relativePath "${relativePath}" is not inside app storage`);
  }
  // expo-file-system would leave characters such as "[" unencoded, which Android then rejects.
  return (
    Paths.document.uri + [STORAGE_DIRECTORY_NAME, ...segments].map(encodeURIComponent).join('/')
  );
}

/** Creates the parent directories of `relativePath` and returns its URI. */
function prepareDestination(relativePath: string): string {
  const uri = getStoredUri(relativePath);
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
  return uri;
}

function deleteFileIfExists(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

async function moveTemporaryCopy(sourceUri: string, destinationUri: string): Promise<number> {
  const file = new File(sourceUri);
  if (!file.exists) {
    throw new FileError('sourceUnavailable', `${sourceUri} does not exist`);
  }
  const sizeBytes = file.size;
  await file.move(new File(destinationUri), { overwrite: true });
  return sizeBytes;
}

async function copyOriginal(
  source: ExternalFile,
  destinationUri: string,
  { onProgress, signal }: CopyOptions,
): Promise<number> {
  const copiedBytes = await runNativeJob({
    signal,
    addProgressListener: (jobId) =>
      FileAccess.addListener('onCopyProgress', (event) => {
        if (event.jobId === jobId) {
          onProgress?.(event.copiedBytes);
        }
      }),
    startJob: (jobId) => FileAccess.copyFile(jobId, source.uri, destinationUri),
    cancelJob: (jobId) => FileAccess.cancelCopy(jobId),
  });
  // A streaming provider that loses its connection ends the stream without an error.
  if (source.sizeBytes !== null && copiedBytes < source.sizeBytes) {
    throw new FileError(
      'sourceUnavailable',
      `${source.uri} ended after ${copiedBytes} of ${source.sizeBytes} bytes`,
    );
  }
  return copiedBytes;
}

/** Runs at every launch, because some file operations on iOS reset the attribute. */
function excludeAppDataFromBackup(): void {
  for (const directoryName of [STORAGE_DIRECTORY_NAME, DATABASE_DIRECTORY_NAME]) {
    FileAccess.excludeFromBackup(Paths.document.uri + directoryName).catch((error: unknown) => {
      console.warn(`Cannot exclude ${directoryName} from backups`, error);
    });
  }
}

export function createNativeFileStorage(): FileStorage {
  excludeAppDataFromBackup();

  return {
    resolveUri: (relativePath) => mapFileErrors(() => getStoredUri(relativePath)),

    copyFile: (source, relativePath, options = {}) =>
      mapFileErrors(async () => {
        if (options.signal?.aborted) {
          throw new FileError('cancelled', `The copy of ${source.uri} was cancelled`);
        }
        const destinationUri = prepareDestination(relativePath);
        const sizeBytes = source.isTemporaryCopy
          ? await moveTemporaryCopy(source.uri, destinationUri)
          : await copyOriginal(source, destinationUri, options);
        options.onProgress?.(sizeBytes);
        return sizeBytes;
      }),

    discardTemporaryCopy: (file) =>
      mapFileErrors(() => {
        if (file.isTemporaryCopy) {
          deleteFileIfExists(file.uri);
        }
      }),

    moveFile: (sourcePath, destinationPath) =>
      mapFileErrors(() =>
        new File(getStoredUri(sourcePath)).move(new File(prepareDestination(destinationPath))),
      ),

    deleteFile: (relativePath) =>
      mapFileErrors(() => deleteFileIfExists(getStoredUri(relativePath))),

    listFiles: (directoryPath) =>
      mapFileErrors(async () => {
        const directoryUri = getStoredUri(directoryPath);
        if (!new Directory(directoryUri).exists) {
          return [];
        }
        // `Directory.list` and each `File.size` would block the JavaScript thread.
        const entries = await FileAccess.listDirectory(directoryUri);
        return entries
          .filter((entry) => !entry.isDirectory)
          .map((entry) => ({
            relativePath: `${directoryPath}/${entry.name}`,
            sizeBytes: entry.sizeBytes ?? 0,
          }));
      }),

    readBytes: (uri, offset, byteCount) =>
      mapFileErrors(() => FileAccess.readBytes(uri, offset, byteCount)),

    appendBytes: (relativePath, bytes) =>
      mapFileErrors(() => FileAccess.appendBytes(prepareDestination(relativePath), bytes)),
  };
}
