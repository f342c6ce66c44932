import { AnalysisError } from '../services/audioAnalyzer/AudioAnalyzer';
import { FileError } from '../services/fileStorage/FileStorage';
import { createTestWaveform, FakeFileSystem } from './FakeFileSystem';

/** Holds operations halfway between `pause` and `resume`. An abort releases its operation. */
function createGate() {
  let opening = Promise.resolve();
  let openGate = () => {};
  return {
    pause() {
      opening = new Promise((resolve) => (openGate = resolve));
    },
    resume: () => openGate(),
    waitUntilOpen: (signal?) =>
      new Promise((resolve) => {
        signal?.addEventListener('abort', resolve);
        void opening.then(resolve);
      }),
  };
}

function createFileStorage(fileSystem) {
  const { files } = fileSystem;
  const getUri = (relativePath) => fileSystem.containerUri + relativePath;
  const copyGate = createGate();

  return {
    copyGate,
    resolveUri: async (relativePath) => getUri(relativePath),
    async copyFile(source, relativePath, { onProgress, signal } = {}) {
      const file = fileSystem.getFile(source.uri);
      const partialBytes = file.bytes.subarray(0, file.bytes.length / 2);
      files.set(getUri(relativePath), { ...file, bytes: partialBytes, media: null });
      onProgress?.(partialBytes.length);
      await copyGate.waitUntilOpen(signal);
      if (signal?.aborted) throw new FileError('cancelled', `Copy of ${source.uri} was cancelled`);
      files.set(getUri(relativePath), { ...file });
      onProgress?.(file.bytes.length);
      if (source.isTemporaryCopy) files.delete(source.uri);
      return file.bytes.length;
    },
    async discardTemporaryCopy(file) {
      if (file.isTemporaryCopy) files.delete(file.uri);
    },
    async moveFile(sourcePath, destinationPath) {
      if (files.has(getUri(destinationPath)))
        throw new FileError('ioFailed', `${destinationPath} exists`);
      files.set(getUri(destinationPath), fileSystem.getFile(getUri(sourcePath)));
      files.delete(getUri(sourcePath));
    },
    deleteFile: async (relativePath) => void files.delete(getUri(relativePath)),
    listFiles: async (directoryPath) =>
      fileSystem
        .listStoredPaths()
        .filter((relativePath) => relativePath.replace(/\/[^/]*$/, '') === directoryPath)
        .map((relativePath) => ({
          relativePath,
          sizeBytes: files.get(getUri(relativePath)).bytes.length,
        })),
    readBytes: async (uri, offset, byteCount) =>
      fileSystem.getFile(uri).bytes.slice(offset, offset + byteCount),
    async appendBytes(relativePath, bytes) {
      const existingBytes = files.get(getUri(relativePath))?.bytes ?? new Uint8Array();
      fileSystem.addStoredFile(relativePath, {
        bytes: new Uint8Array(Buffer.concat([existingBytes, bytes])),
      });
    },
  };
}

/** Set `nextDirectory` before a pick. Deleting a bookmark from `grants` breaks its link. */
function createDirectoryAccess(fileSystem) {
  const directoryAccess = {
    nextDirectory: null,
    grants: new Map(),
    downloadGate: createGate(),
    async pickDirectory() {
      const directory = directoryAccess.nextDirectory;
      directoryAccess.nextDirectory = null;
      if (directory) directoryAccess.grants.set(directory.bookmark, directory);
      return directory;
    },
    resolveBookmark: async (bookmark) => directoryAccess.grants.get(bookmark) ?? null,
    releaseBookmark: async (bookmark) => void directoryAccess.grants.delete(bookmark),
    async listDirectory(directoryUri) {
      const children = fileSystem.directories.get(directoryUri);
      if (!children) throw new FileError('sourceUnavailable', `No directory at ${directoryUri}`);
      return [...children].map(([name, uri]) => ({
        name,
        uri,
        isDirectory: fileSystem.directories.has(uri),
        sizeBytes: fileSystem.files.get(uri)?.bytes.length ?? null,
        isDownloaded: fileSystem.files.get(uri)?.isDownloaded ?? true,
      }));
    },
    async downloadFile(fileUri) {
      await directoryAccess.downloadGate.waitUntilOpen();
      fileSystem.files.get(fileUri).isDownloaded = true;
    },
  };
  return directoryAccess;
}

/** Set `nextFiles` before a pick. */
function createFilePicker() {
  const filePicker = { nextFiles: [], pickFiles: async () => filePicker.nextFiles.splice(0) };
  return filePicker;
}

/** Files that are delivered before the launch wait for the first listener. */
function createIncomingFiles() {
  const pendingFiles = [];
  let currentListener = null;
  return {
    addListener(listener) {
      currentListener = listener;
      if (pendingFiles.length > 0) listener(pendingFiles.splice(0));
      return () => (currentListener = null);
    },
    deliverFiles(files) {
      if (currentListener) currentListener(files);
      else pendingFiles.push(...files);
    },
  };
}

function createAudioAnalyzer(fileSystem) {
  const decodeGate = createGate();
  const decodedUris = [];

  function getMedia(uri) {
    const file = fileSystem.files.get(uri);
    if (!file?.media || !file.isDownloaded)
      throw new AnalysisError('unreadable', `No media at ${uri}`);
    if (file.media.probeError)
      throw new AnalysisError(file.media.probeError, `Probe of ${uri} failed`);
    return file.media;
  }

  return {
    decodeGate,
    decodedUris,
    async probeMedia(uri) {
      const { mediaType, durationMs } = getMedia(uri);
      return { mediaType, durationMs };
    },
    async computeWaveform(uri, { onProgress, signal } = {}) {
      const { waveform, durationMs, decodeError } = getMedia(uri);
      decodedUris.push(uri);
      onProgress?.(0.5);
      await decodeGate.waitUntilOpen(signal);
      const errorCode = signal?.aborted ? 'cancelled' : decodeError;
      if (errorCode) throw new AnalysisError(errorCode, `Decode of ${uri} ended with ${errorCode}`);
      return waveform ?? createTestWaveform(durationMs, [{ startMs: 0, endMs: durationMs }]);
    },
  };
}

export function createFakeFileServices() {
  const fileSystem = new FakeFileSystem();
  return {
    fileSystem,
    fileStorage: createFileStorage(fileSystem),
    directoryAccess: createDirectoryAccess(fileSystem),
    filePicker: createFilePicker(),
    incomingFiles: createIncomingFiles(),
    audioAnalyzer: createAudioAnalyzer(fileSystem),
  };
}
