import { FileError } from '../services/fileStorage/FileStorage';

const BUCKET_MS = 20;
const SPEECH_LEVEL = 200;
const NOISE_LEVEL = 60;

/** A waveform with speech in `speechRanges` and room noise elsewhere. */
export function createTestWaveform(durationMs, speechRanges = []) {
  const peaks = new Uint8Array(Math.ceil(durationMs / BUCKET_MS)).fill(NOISE_LEVEL);
  for (const { startMs, endMs } of speechRanges) {
    peaks.fill(SPEECH_LEVEL, startMs / BUCKET_MS, endMs / BUCKET_MS);
  }
  return { bucketMs: BUCKET_MS, peaks };
}

/** Six seconds with three sentences, split at 2 s and 4 s. */
const DEFAULT_MEDIA = {
  mediaType: 'audio',
  durationMs: 6000,
  waveform: createTestWaveform(6000, [
    { startMs: 0, endMs: 1600 },
    { startMs: 2400, endMs: 3600 },
    { startMs: 4400, endMs: 6000 },
  ]),
};

/**
 * A file is decodable media unless `text` or `bytes` is given. Media options are `mediaType`,
 * `durationMs`, `waveform`, and the `AnalysisErrorCode`s `probeError` and `decodeError`.
 */
function createFile({ text, bytes, sizeBytes = 1000, isDownloaded = true, ...media } = {}) {
  const content = text === undefined ? bytes : new TextEncoder().encode(text);
  const isMedia = content === undefined || media.durationMs !== undefined;
  const waveform = media.durationMs === undefined ? DEFAULT_MEDIA.waveform : undefined;
  return {
    bytes: content ?? new Uint8Array(sizeBytes),
    media: isMedia ? { ...DEFAULT_MEDIA, waveform, ...media } : null,
    isDownloaded,
  };
}

/** The device's files by URI, shared by the fake file services. */
export class FakeFileSystem {
  files = new Map();
  /** Maps a directory URI to its children, as name to URI. */
  directories = new Map();
  containerUri = 'file:///container-1/';
  private externalCount = 0;

  getFile(uri) {
    const file = this.files.get(uri);
    if (!file?.isDownloaded) throw new FileError('sourceUnavailable', `No content at ${uri}`);
    return file;
  }

  addStoredFile(relativePath, options?) {
    this.files.set(this.containerUri + relativePath, createFile(options));
  }

  listStoredPaths() {
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(this.containerUri))
      .map((uri) => uri.slice(this.containerUri.length));
  }

  /** Returns an `ExternalFile`. Its URI is opaque, as on Android. */
  addExternalFile(name, { isTemporaryCopy = false, ...options } = {}) {
    const uri = `content://external/${++this.externalCount}`;
    const file = createFile(options);
    this.files.set(uri, file);
    return { uri, name, sizeBytes: file.bytes.length, isTemporaryCopy };
  }

  /** Returns an `OpenDirectory`. `files` maps paths such as "Unit 1/a.mp3" to file options. */
  addDirectory(name, files = {}) {
    const uri = `content://external/${++this.externalCount}`;
    this.directories.set(uri, new Map());
    const directory = { name, uri, bookmark: `bookmark:${uri}` };
    for (const [path, options] of Object.entries(files))
      this.addDirectoryFile(directory, path, options);
    return directory;
  }

  addDirectoryFile(directory, path, options?) {
    const { children, name } = this.findParent(directory, path);
    children.set(name, this.addExternalFile(name, options).uri);
  }

  removeDirectoryEntry(directory, path) {
    const { children, name } = this.findParent(directory, path);
    this.files.delete(children.get(name));
    children.delete(name);
  }

  /** Moves the app's directory, as an iOS update does. */
  moveContainer(containerUri) {
    for (const relativePath of this.listStoredPaths()) {
      this.files.set(containerUri + relativePath, this.files.get(this.containerUri + relativePath));
      this.files.delete(this.containerUri + relativePath);
    }
    this.containerUri = containerUri;
  }

  /** `path` is an array of names when a name contains "/". */
  private findParent(directory, path) {
    const names = Array.isArray(path) ? path : path.split('/');
    let children = this.directories.get(directory.uri);
    for (const name of names.slice(0, -1)) {
      if (!children.has(name)) children.set(name, this.addDirectory(name).uri);
      children = this.directories.get(children.get(name));
    }
    return { children, name: names.at(-1) };
  }
}
