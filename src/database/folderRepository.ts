import type { Folder } from '../domain/library/types';
import type { Database } from '../services/database/Database';
import { readRows, upsertRows } from './rowStatements';

const COLUMNS = [
  'id',
  'name',
  'parentId',
  'kind',
  'bookmark',
  'relativePath',
  'available',
  'sortIndex',
  'createdAt',
] as const;

export async function readFolders(database: Database): Promise<Folder[]> {
  const rows = await readRows<Folder>(database, 'folders', COLUMNS);
  return rows.map((row) => ({ ...row, available: row.available === 1 }));
}

export function writeFolders(database: Database, folders: Folder[]): Promise<void> {
  return upsertRows(database, 'folders', COLUMNS, folders);
}
