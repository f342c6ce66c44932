import { DEFAULT_DETECTION_SETTINGS } from '../segmentation/detectionSettings';
import { getBaseName } from './fileNames';
import type { Folder, MediaItem } from './types';

type RequiredFolderField = 'id' | 'name' | 'parentId' | 'sortIndex' | 'createdAt';
type RequiredItemField =
  | 'id'
  | 'folderId'
  | 'fileName'
  | 'fileUri'
  | 'mediaType'
  | 'sizeBytes'
  | 'sortIndex'
  | 'createdAt';

export function createFolder(fields: Pick<Folder, RequiredFolderField> & Partial<Folder>): Folder {
  return { kind: 'local', bookmark: null, relativePath: null, available: true, ...fields };
}

export function createItem(
  fields: Pick<MediaItem, RequiredItemField> & Partial<MediaItem>,
): MediaItem {
  const fileName = fields.fileName.normalize('NFC');
  return {
    title: getBaseName(fileName).trim() || fileName,
    durationMs: null,
    linked: false,
    available: true,
    downloaded: true,
    lastPositionMs: 0,
    lastSentenceIndex: 0,
    sentenceCount: 0,
    hasWaveform: false,
    seekAccuracy: 'unchecked',
    segStatus: 'none',
    segSource: 'auto',
    ...DEFAULT_DETECTION_SETTINGS,
    lastPlayedAt: null,
    finishedAt: null,
    ...fields,
    fileName,
  };
}
