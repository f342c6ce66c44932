import type { Sentence } from '../domain/segmentation/types';
import type { Database } from '../services/database/Database';

export function readSentences(database: Database, itemId: string): Promise<Sentence[]> {
  return database.queryRows<Sentence>(
    'SELECT startMs, endMs, text FROM sentences WHERE itemId = ? ORDER BY sentenceIndex',
    [itemId],
  );
}

export async function writeSentences(
  database: Database,
  itemId: string,
  sentences: Sentence[],
): Promise<void> {
  await database.runStatement('DELETE FROM sentences WHERE itemId = ?', [itemId]);
  await database.runStatement(
    `INSERT INTO sentences (itemId, sentenceIndex, startMs, endMs, text)
     SELECT ?, key, value ->> 'startMs', value ->> 'endMs', value ->> 'text' FROM json_each(?)`,
    [itemId, JSON.stringify(sentences)],
  );
}
