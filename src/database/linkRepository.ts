import type { LinkExclusion } from '../domain/library/types';
import type { Database } from '../services/database/Database';

export function readExclusions(database: Database, rootFolderId: string): Promise<LinkExclusion[]> {
  return database.queryRows<LinkExclusion>(
    'SELECT rootFolderId, relativePath, fileName, sizeBytes FROM linkExclusions WHERE rootFolderId = ?',
    [rootFolderId],
  );
}

export async function writeExclusions(
  database: Database,
  exclusions: LinkExclusion[],
): Promise<void> {
  if (exclusions.length === 0) return;
  await database.runStatement(
    `INSERT OR REPLACE INTO linkExclusions (rootFolderId, relativePath, fileName, sizeBytes)
     SELECT value ->> 'rootFolderId', value ->> 'relativePath', value ->> 'fileName', value ->> 'sizeBytes'
     FROM json_each(?)`,
    [JSON.stringify(exclusions)],
  );
}
