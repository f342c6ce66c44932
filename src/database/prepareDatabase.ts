import type { Database } from '../services/database/Database';
import { createConnection, type Connection } from './connection';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each missing migration in its own transaction. A newer database is left untouched. */
export async function prepareDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Connection> {
  const [{ user_version: storedVersion }] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  const connection = createConnection(database);
  for (let version = storedVersion; version < migrations.length; version++) {
    await connection.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return connection;
}
