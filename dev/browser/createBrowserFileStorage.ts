import type { CopyOptions, FileStorage } from '../../src/services/fileStorage/FileStorage';
import {
  deleteEntry,
  getBlobUrl,
  getFileHandle,
  ignoreNotFound,
  listEntries,
  moveFile,
  readBlob,
  readFile,
  throwFileError,
} from './privateFileSystem';

export const APP_DIRECTORY = 'app';
const COPY_CHUNK_BYTES = 1024 * 1024;

async function writeChunks(blob: Blob, path: string, options: CopyOptions): Promise<number> {
  const stream = await (await getFileHandle(path, { create: true })).createWritable();
  try {
    for (let offset = 0; offset < blob.size; offset += COPY_CHUNK_BYTES) {
      options.signal?.throwIfAborted();
      const chunk = blob.slice(offset, offset + COPY_CHUNK_BYTES);
      await stream.write(chunk);
      options.onProgress?.(offset + chunk.size);
    }
    await stream.close();
    return blob.size;
  } catch (error) {
    await stream.abort();
    throw error;
  }
}

export function createBrowserFileStorage(): FileStorage {
  // Reopening a file for writing copies it, so the stream stays open until the file is next used.
  const appendStreams = new Map<string, FileSystemWritableFileStream>();

  async function appendBytes(relativePath: string, bytes: Uint8Array): Promise<void> {
    let stream = appendStreams.get(relativePath);
    if (!stream) {
      const handle = await getFileHandle(`${APP_DIRECTORY}/${relativePath}`, { create: true });
      stream = await handle.createWritable({ keepExistingData: true });
      await stream.seek((await handle.getFile()).size);
      appendStreams.set(relativePath, stream);
    }
    await stream.write(bytes.slice());
  }

  /** Commits appended bytes and returns the path from the file system's root. */
  async function flushFile(relativePath: string): Promise<string> {
    const stream = appendStreams.get(relativePath);
    appendStreams.delete(relativePath);
    await stream?.close();
    return `${APP_DIRECTORY}/${relativePath}`;
  }

  return {
    async resolveUri(relativePath) {
      const path = await flushFile(relativePath);
      return getBlobUrl(path, await readFile(path).catch(ignoreNotFound));
    },
    async copyFile(source, relativePath, options = {}) {
      const blob = await readBlob(source.uri).catch(throwFileError);
      return writeChunks(blob, await flushFile(relativePath), options).catch(throwFileError);
    },
    // A browser makes no temporary copies.
    discardTemporaryCopy: () => Promise.resolve(),
    async moveFile(sourcePath, destinationPath) {
      const paths = await Promise.all([flushFile(sourcePath), flushFile(destinationPath)]);
      await moveFile(...paths).catch(throwFileError);
    },
    deleteFile: (relativePath) => flushFile(relativePath).then(deleteEntry).catch(throwFileError),
    async listFiles(directoryPath) {
      const entries = await listEntries(`${APP_DIRECTORY}/${directoryPath}`).catch(ignoreNotFound);
      return (entries ?? []).flatMap(({ name, file }) =>
        file ? [{ relativePath: `${directoryPath}/${name}`, sizeBytes: file.size }] : [],
      );
    },
    readBytes: (uri, offset, byteCount) =>
      readBlob(uri)
        .then((blob) => blob.slice(offset, offset + byteCount).arrayBuffer())
        .then((buffer) => new Uint8Array(buffer), throwFileError),
    appendBytes: (relativePath, bytes) => appendBytes(relativePath, bytes).catch(throwFileError),
  };
}
