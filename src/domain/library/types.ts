import type {
  SegmentationSource,
  SegmentationStatus,
  Sentence,
  Waveform,
} from '../segmentation/types';

export type MediaType = 'audio' | 'video';

/** Applies to MP3 files. `acknowledged` is inexact, and the Player has said so. */
type SeekAccuracy = 'unchecked' | 'exact' | 'inexact' | 'acknowledged';

export interface Folder {
  id: string;
  name: string;
  parentId: string | null;
  kind: 'local' | 'linked';
  /** The platform's persistent reference to a linked root directory; null on other folders. */
  bookmark: string | null;
  /** The directory's path in the linked root: '' for the root itself, null for a local folder. */
  relativePath: string | null;
  /** False while the directory of a linked folder cannot be found. */
  available: boolean;
  sortIndex: number;
  createdAt: string;
}

export interface MediaItem {
  id: string;
  folderId: string;
  title: string;
  /** The source file's name in NFC, which identifies duplicates and matching subtitles. */
  fileName: string;
  /** Relative to the app's directory, or to the linked root when `linked` is true. */
  fileUri: string;
  mediaType: MediaType;
  /** Null until a linked file has been probed. */
  durationMs: number | null;
  /** The size of the source file; 0 when the provider of a linked file does not report it. */
  sizeBytes: number;
  linked: boolean;
  available: boolean;
  /** False for a linked cloud file whose content is not on the device. */
  downloaded: boolean;
  sortIndex: number;
  lastPositionMs: number;
  lastSentenceIndex: number;
  /** Stored with the item so that a Library row reads no sentence list. */
  sentenceCount: number;
  hasWaveform: boolean;
  seekAccuracy: SeekAccuracy;
  segStatus: SegmentationStatus;
  segSource: SegmentationSource;
  sensitivity: number;
  minPauseMs: number;
  createdAt: string;
  lastPlayedAt: string | null;
  finishedAt: string | null;
}

export type ItemChanges = Partial<Omit<MediaItem, 'id'>>;

/** Folders and items by id. */
export interface Library {
  folders: Readonly<Record<string, Folder>>;
  items: Readonly<Record<string, MediaItem>>;
}

/** A path in a linked root that a rescan skips: deleted, copied, or subtitles already offered. */
export interface LinkExclusion {
  rootFolderId: string;
  relativePath: string;
  /** These two identify a media file after it has moved. */
  fileName?: string | null;
  sizeBytes?: number | null;
}

/** Everything that one transaction writes. */
export interface LibraryChange {
  /** Inserted or replaced. */
  folders?: Folder[];
  /** Inserted or replaced. */
  items?: MediaItem[];
  /** Includes every descendant of a deleted folder. */
  deletedFolderIds?: string[];
  /** Includes every item of a deleted folder. */
  deletedItemIds?: string[];
  exclusions?: LinkExclusion[];
  contents?: { itemId: string; sentences?: Sentence[]; waveform?: Waveform }[];
}

/** A file found in a picked or linked directory. */
export interface ScannedFile {
  name: string;
  /** The subdirectories between the scanned directory and the file. */
  directoryNames: string[];
  /** As `joinPath` builds it. */
  relativePath: string;
  uri: string;
  sizeBytes: number | null;
  isDownloaded: boolean;
}

/** What a pure function needs to create folders and items. */
export interface EntityContext {
  createId(): string;
  createdAt: string;
  /** The localized name of a folder whose directory has a blank name. */
  untitledName: string;
}
