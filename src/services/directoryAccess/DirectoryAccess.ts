export interface OpenDirectory {
  name: string;
  /** Valid for this launch only. */
  uri: string;
  /** The reference to store. It differs from the resolved one when the platform renewed that. */
  bookmark: string;
}

export interface DirectoryEntry {
  name: string;
  uri: string;
  isDirectory: boolean;
  sizeBytes: number | null;
  /** False for a cloud file whose content is not on the device. */
  isDownloaded: boolean;
}

/** Read-only access to directories outside the app. Methods reject with `FileError`. */
export interface DirectoryAccess {
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<OpenDirectory | null>;
  /** Resolves to null when the directory is gone or access was revoked. */
  resolveBookmark(bookmark: string): Promise<OpenDirectory | null>;
  /** Gives up the access grant. On Android, equal directories share one bookmark and one grant. */
  releaseBookmark(bookmark: string): Promise<void>;
  /** Lists one level of an open directory, or of a directory entry in it, in no defined order. */
  listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
  /** Resolves when the content of a cloud file is on the device. */
  downloadFile(fileUri: string): Promise<void>;
}
