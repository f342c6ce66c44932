import type { MediaItem } from '../domain/library/types';
import type { Database } from '../services/database/Database';
import { readRows, upsertRows } from './rowStatements';

const COLUMNS = [
  'id',
  'folderId',
  'title',
  'fileName',
  'fileUri',
  'mediaType',
  'durationMs',
  'sizeBytes',
  'linked',
  'available',
  'downloaded',
  'sortIndex',
  'lastPositionMs',
  'lastSentenceIndex',
  'sentenceCount',
  'hasWaveform',
  'seekAccuracy',
  'segStatus',
  'segSource',
  'sensitivity',
  'minPauseMs',
  'createdAt',
  'lastPlayedAt',
  'finishedAt',
] as const;

export async function readItems(database: Database): Promise<MediaItem[]> {
  const rows = await readRows<MediaItem>(database, 'mediaItems', COLUMNS);
  return rows.map((row) => ({
    ...row,
    linked: row.linked === 1,
    available: row.available === 1,
    downloaded: row.downloaded === 1,
    hasWaveform: row.hasWaveform === 1,
  }));
}

export function writeItems(database: Database, items: MediaItem[]): Promise<void> {
  return upsertRows(database, 'mediaItems', COLUMNS, items);
}
