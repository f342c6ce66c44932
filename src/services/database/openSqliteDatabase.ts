import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './Database';

export const DATABASE_NAME = 'sayback.db';

export async function openSqliteDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
