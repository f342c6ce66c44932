import type { LinkExclusion } from '../domain/library/types';
import type { Database } from '../services/database/Database';

export async function readExcludedPaths(
  database: Database,
  rootFolderId: string,
): Promise<Set<string>> {
  const rows = await database.queryRows<{ relativePath: string }>(
    'SELECT relativePath FROM linkExclusions WHERE rootFolderId = ?',
    [rootFolderId],
  );
  return new Set(rows.map((row) => row.relativePath));
}

export async function writeExclusions(
  database: Database,
  exclusions: LinkExclusion[],
): Promise<void> {
  if (exclusions.length === 0) return;
  await database.runStatement(
    `INSERT OR IGNORE INTO linkExclusions (rootFolderId, relativePath)
     SELECT value ->> 'rootFolderId', value ->> 'relativePath' FROM json_each(?)`,
    [JSON.stringify(exclusions)],
  );
}
