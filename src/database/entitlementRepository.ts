import type { Entitlement } from '../domain/entitlement/entitlement';
import type { Database } from '../services/database/Database';

type EntitlementRow = Omit<Entitlement, 'unlocked'> & { unlocked: number };

export async function readEntitlement(database: Database): Promise<Entitlement | null> {
  const [row] = await database.queryRows<EntitlementRow>(
    'SELECT trialStartedAt, unlocked, lastVerifiedAt FROM entitlement',
  );
  return row ? { ...row, unlocked: row.unlocked === 1 } : null;
}

export function writeEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  return database.runStatement(
    `INSERT OR REPLACE INTO entitlement (id, trialStartedAt, unlocked, lastVerifiedAt)
     VALUES (1, ?, ?, ?)`,
    [entitlement.trialStartedAt, Number(entitlement.unlocked), entitlement.lastVerifiedAt],
  );
}
