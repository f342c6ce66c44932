import { createTestDatabase } from '../../test-utils/createTestDatabase';
import { MIGRATIONS } from '../migrations';
import { NewerDatabaseError, prepareDatabase } from '../prepareDatabase';

const readVersion = async (database) =>
  (await database.queryRows('PRAGMA user_version'))[0].user_version;

test('a new database reaches the latest version', async () => {
  const database = createTestDatabase();

  await prepareDatabase(database);

  expect(await readVersion(database)).toBe(MIGRATIONS.length);
});

test('a newer database is refused without a write', async () => {
  const database = createTestDatabase();
  await database.executeScript('PRAGMA user_version = 99');

  await expect(prepareDatabase(database)).rejects.toBeInstanceOf(NewerDatabaseError);

  expect(database.statements.slice(1)).toEqual(['PRAGMA user_version']);
});

test('a failed migration leaves the previous version', async () => {
  const database = createTestDatabase();
  const migrations = ['CREATE TABLE first (id);', 'CREATE TABLE second (id); INVALID;'];

  await expect(prepareDatabase(database, migrations)).rejects.toThrow('syntax error');

  expect(await readVersion(database)).toBe(1);
  expect(await database.queryRows('SELECT name FROM sqlite_master')).toEqual([{ name: 'first' }]);
});
