import type { Recording } from '../domain/practice/types';
import type { Waveform } from '../domain/segmentation/types';
import type { Database } from '../services/database/Database';

/** Returns the recordings of an item, newest first. */
export async function readRecordings(database: Database, itemId: string): Promise<Recording[]> {
  const rows = await database.queryRows<Omit<Recording, 'waveform'> & Waveform>(
    `SELECT id, itemId, timeMs, fileUri, durationMs, bucketMs, peaks, createdAt
     FROM recordings WHERE itemId = ? ORDER BY rowid DESC`,
    [itemId],
  );
  return rows.map(({ bucketMs, peaks, ...fields }) => ({
    ...fields,
    waveform: { bucketMs, peaks },
  }));
}

export async function readRecordingFileUris(database: Database): Promise<string[]> {
  const rows = await database.queryRows<{ fileUri: string }>('SELECT fileUri FROM recordings');
  return rows.map((row) => row.fileUri);
}

export function insertRecording(database: Database, recording: Recording): Promise<void> {
  const { id, itemId, timeMs, fileUri, durationMs, waveform, createdAt } = recording;
  return database.runStatement(
    `INSERT INTO recordings (id, itemId, timeMs, fileUri, durationMs, bucketMs, peaks, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, itemId, timeMs, fileUri, durationMs, waveform.bucketMs, waveform.peaks, createdAt],
  );
}

export function deleteRecordings(database: Database, recordingIds: string[]): Promise<void> {
  return database.runStatement(
    'DELETE FROM recordings WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordingIds)],
  );
}
