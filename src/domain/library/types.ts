import type { SegmentationSource, SegmentationStatus } from '../segmentation/types';

export type MediaType = 'audio' | 'video';

export interface Folder {
  id: string;
  name: string;
  parentId: string | null;
  kind: 'local' | 'linked';
  /** The platform's persistent reference to a linked root directory; null on other folders. */
  bookmark: string | null;
  sortIndex: number;
  createdAt: string;
}

export interface MediaItem {
  id: string;
  folderId: string;
  title: string;
  /** Relative to the app's directory, or to the linked root when `linked` is true. */
  fileUri: string;
  mediaType: MediaType;
  /** Null until a linked file has been probed. */
  durationMs: number | null;
  sizeBytes: number;
  linked: boolean;
  available: boolean;
  sortIndex: number;
  lastPositionMs: number;
  lastSentenceIndex: number;
  /** Stored with the item so that a Library row reads no sentence list. */
  sentenceCount: number;
  segStatus: SegmentationStatus;
  segSource: SegmentationSource;
  sensitivity: number;
  minPauseMs: number;
  createdAt: string;
  lastPlayedAt: string | null;
  finishedAt: string | null;
}
