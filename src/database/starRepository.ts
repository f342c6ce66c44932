import type { Database } from '../services/database/Database';

export async function readStarTimes(database: Database, itemId: string): Promise<number[]> {
  const rows = await database.queryRows<{ timeMs: number }>(
    'SELECT timeMs FROM stars WHERE itemId = ? ORDER BY timeMs',
    [itemId],
  );
  return rows.map((row) => row.timeMs);
}

export function insertStar(database: Database, itemId: string, timeMs: number): Promise<void> {
  return database.runStatement('INSERT OR IGNORE INTO stars (itemId, timeMs) VALUES (?, ?)', [
    itemId,
    timeMs,
  ]);
}

export function deleteStars(database: Database, itemId: string, timesMs: number[]): Promise<void> {
  return database.runStatement(
    'DELETE FROM stars WHERE itemId = ? AND timeMs IN (SELECT value FROM json_each(?))',
    [itemId, JSON.stringify(timesMs)],
  );
}
