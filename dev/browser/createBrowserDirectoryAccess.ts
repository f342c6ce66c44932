import type {
  DirectoryAccess,
  OpenDirectory,
} from '../../src/services/directoryAccess/DirectoryAccess';
import { FileError } from '../../src/services/fileStorage/FileStorage';
import { DRIVE_DIRECTORY, externalDrive } from './externalDrive';
import {
  getBlobUrl,
  getDirectory,
  getPathOfBlobUrl,
  ignoreNotFound,
  listEntries,
  throwFileError,
} from './privateFileSystem';

// The URI of a directory is its path in the private file system; that of a file is a blob URL.
const DRIVE_PREFIX = `${DRIVE_DIRECTORY}/`;

/** Resolves to every file below the chosen directory; none when the user cancels. */
function showDirectoryChooser(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.webkitdirectory = true;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function describeDirectory(name: string): OpenDirectory {
  return { name, uri: DRIVE_PREFIX + name, bookmark: name };
}

function assertConnected(): void {
  if (!externalDrive.isConnected()) {
    throw new FileError('sourceUnavailable', 'externalDrive is disconnected.');
  }
}

/** A page loses access to a chosen directory at reload, so it is copied to `externalDrive`. */
async function pickDirectory(): Promise<OpenDirectory | null> {
  const files = await showDirectoryChooser();
  if (files.length === 0) return null;

  const [name] = files[0].webkitRelativePath.split('/');
  await externalDrive.deleteEntry(name);
  for (const file of files) await externalDrive.writeFile(file.webkitRelativePath, file);
  externalDrive.setConnected(true);
  return describeDirectory(name);
}

export function createBrowserDirectoryAccess(): DirectoryAccess {
  return {
    pickDirectory: () => pickDirectory().catch(throwFileError),
    async resolveBookmark(bookmark) {
      const directory = describeDirectory(bookmark);
      const handle = await getDirectory(directory.uri).catch(ignoreNotFound);
      return handle && externalDrive.isConnected() ? directory : null;
    },
    releaseBookmark: () => Promise.resolve(),
    async listDirectory(directoryUri) {
      assertConnected();
      const entries = await listEntries(directoryUri).catch(throwFileError);
      return entries.map(({ name, file }) => {
        const path = `${directoryUri}/${name}`;
        return {
          name,
          uri: file ? getBlobUrl(path, file) : path,
          isDirectory: file === null,
          sizeBytes: file?.size ?? null,
          isDownloaded: externalDrive.isDownloaded(path.slice(DRIVE_PREFIX.length)),
        };
      });
    },
    async downloadFile(fileUri) {
      assertConnected();
      const path = getPathOfBlobUrl(fileUri);
      if (path) externalDrive.setDownloaded(path.slice(DRIVE_PREFIX.length), true);
    },
  };
}
