import type { Database } from '../services/database/Database';

type Table = 'folders' | 'mediaItems';

/** SQLite has no boolean type: it returns 0 or 1. */
type StoredRow<Entity> = {
  [Column in keyof Entity]: Entity[Column] extends boolean ? number : Entity[Column];
};

/** Reads the table as one JSON text, because expo-sqlite converts each value that it returns. */
export async function readRows<Entity>(
  database: Database,
  table: Table,
  columns: readonly (keyof Entity & string)[],
): Promise<StoredRow<Entity>[]> {
  const fields = columns.map((column) => `'${column}', ${column}`);
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_group_array(json_object(${fields.join(', ')})) AS json FROM ${table}`,
  );
  return JSON.parse(json);
}

/**
 * Inserts or updates `rows` by id in one statement. `INSERT OR REPLACE` would delete the old row
 * and cascade to its children.
 */
export async function upsertRows<Row extends { id: string }>(
  database: Database,
  table: Table,
  columns: readonly (keyof Row & string)[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((column) => `value ->> '${column}'`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await database.runStatement(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRows(database: Database, table: Table, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await database.runStatement(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
