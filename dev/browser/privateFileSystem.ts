import { FileError } from '../../src/services/fileStorage/FileStorage';

declare global {
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

// Paths are relative to the root of the origin private file system.
const blobUrlsByPath = new Map<string, { url: string; version: string }>();
const pathsByBlobUrl = new Map<string, string>();

function splitPath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parentPath: path.slice(0, Math.max(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

/** A rejection handler that turns a missing entry into null. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorName(error, 'NotFoundError')) return null;
  throw error;
}

/** A rejection handler that turns any error into a `FileError`. */
export function throwFileError(error: unknown): never {
  if (error instanceof FileError) throw error;
  if (hasErrorName(error, 'AbortError')) throw new FileError('cancelled', String(error));
  if (hasErrorName(error, 'QuotaExceededError')) throw new FileError('outOfSpace', String(error));
  if (hasErrorName(error, 'NotFoundError') || hasErrorName(error, 'NotReadableError')) {
    throw new FileError('sourceUnavailable', String(error));
  }
  throw new FileError('ioFailed', String(error));
}

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { parentPath, name } = splitPath(path);
  return (await getDirectory(parentPath, options)).getFileHandle(name, options);
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

/** `file` is null for a directory. */
export async function listEntries(path: string): Promise<{ name: string; file: File | null }[]> {
  const entries = [];
  for await (const handle of (await getDirectory(path)).values()) {
    // Chromium keeps the content of an open write stream in a swap file beside its target.
    if (handle.name.endsWith('.crswap')) continue;
    const file = handle instanceof FileSystemFileHandle ? await handle.getFile() : null;
    entries.push({ name: handle.name, file });
  }
  return entries;
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  const { parentPath, name } = splitPath(destinationPath);
  const source = await getFileHandle(sourcePath);
  await source.move(await getDirectory(parentPath, { create: true }), name);
}

/** Does nothing when the entry does not exist. */
export async function deleteEntry(path: string): Promise<void> {
  const { parentPath, name } = splitPath(path);
  const parent = await getDirectory(parentPath).catch(ignoreNotFound);
  await parent?.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
}

/** Returns a URL that media elements can play. A missing file gets one that they reject. */
export function getBlobUrl(path: string, file: File | null): string {
  const version = `${file?.size}:${file?.lastModified}`;
  const cachedEntry = blobUrlsByPath.get(path);
  if (cachedEntry?.version === version) return cachedEntry.url;

  const url = URL.createObjectURL(file ?? new Blob());
  blobUrlsByPath.set(path, { url, version });
  pathsByBlobUrl.set(url, path);
  return url;
}

export function getPathOfBlobUrl(url: string): string | undefined {
  return pathsByBlobUrl.get(url);
}

/** Reads a URL from `getBlobUrl`, the file picker, the recorder or a bundled asset. */
export async function readBlob(url: string): Promise<Blob> {
  const path = pathsByBlobUrl.get(url);
  if (path !== undefined) return readFile(path);

  const response = await fetch(url).catch(() => null);
  if (!response?.ok) throw new FileError('sourceUnavailable', `Cannot fetch url "${url}".`);
  return response.blob();
}
