import type { Database } from '../services/database/Database';
import { createTaskQueue } from '../utils/taskQueue';

type Operation<Result> = (database: Database) => Promise<Result>;

/**
 * Serializes all use of the one SQLite connection, so that no statement joins another caller's
 * transaction. An operation must not call the connection again: it would wait for itself.
 */
export interface Connection {
  runQuery<Result>(operation: Operation<Result>): Promise<Result>;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

export function createConnection(database: Database): Connection {
  const enqueueTask = createTaskQueue();
  return {
    runQuery: (operation) => enqueueTask(() => operation(database)),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        await database.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(database);
          await database.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
          await database.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
