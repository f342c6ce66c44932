/** A file outside app storage: picked, shared with the app, or listed in a directory. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
  /** True when the system made this copy for the app, which must dispose of it. */
  isTemporaryCopy: boolean;
}

interface StoredFile {
  relativePath: string;
  sizeBytes: number;
}

export type FileErrorCode = 'outOfSpace' | 'sourceUnavailable' | 'cancelled' | 'ioFailed';

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'FileError';
  }
}

export interface CopyOptions {
  onProgress?: (copiedBytes: number) => void;
  signal?: AbortSignal;
}

/**
 * The app's private directory, excluded from backups. Every write takes a path relative to it, so
 * none can reach a linked original. Parent directories are created as needed. Methods reject with
 * `FileError`.
 */
export interface FileStorage {
  /** Returns a URI for players and the analyzer. It is valid for this launch only. */
  resolveUri(relativePath: string): Promise<string>;
  /**
   * Resolves to the number of bytes written. A temporary copy is consumed. After a rejection a
   * partial file can remain at `relativePath`.
   */
  copyFile(source: ExternalFile, relativePath: string, options?: CopyOptions): Promise<number>;
  /** Deletes `file` if it is a temporary copy that still exists; otherwise does nothing. */
  discardTemporaryCopy(file: ExternalFile): Promise<void>;
  /** Renames a file. `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Lists the files directly in `directoryPath`; none when it does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Reads from a stored or external file; fewer than `byteCount` bytes at its end. */
  readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file when it does not exist. */
  appendBytes(relativePath: string, bytes: Uint8Array): Promise<void>;
}
