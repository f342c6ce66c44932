import type { Waveform } from '../domain/segmentation/types';
import type { Database } from '../services/database/Database';

export async function readWaveform(database: Database, itemId: string): Promise<Waveform | null> {
  const [waveform] = await database.queryRows<Waveform>(
    'SELECT bucketMs, peaks FROM waveforms WHERE itemId = ?',
    [itemId],
  );
  return waveform ?? null;
}

export function writeWaveform(
  database: Database,
  itemId: string,
  waveform: Waveform,
): Promise<void> {
  return database.runStatement(
    'INSERT OR REPLACE INTO waveforms (itemId, bucketMs, peaks) VALUES (?, ?, ?)',
    [itemId, waveform.bucketMs, waveform.peaks],
  );
}
