import { createTestDatabase } from '../../test-utils/createTestDatabase';
import { prepareDatabase } from '../prepareDatabase';

const createConnection = () => prepareDatabase(createTestDatabase(), ['CREATE TABLE test (id);']);
const insertRow = (database, id) => database.runStatement('INSERT INTO test VALUES (?)', [id]);
const readRows = (database) => database.queryRows('SELECT id FROM test');

async function insertRowAndFail(database) {
  await insertRow(database, 1);
  throw new Error('injected failure');
}

test('a rejected transaction is rolled back', async () => {
  const connection = await createConnection();

  await expect(connection.runTransaction(insertRowAndFail)).rejects.toThrow('injected failure');

  expect(await connection.runQuery(readRows)).toEqual([]);
});

test('a concurrent write survives the rollback of another transaction', async () => {
  const connection = await createConnection();

  await Promise.allSettled([
    connection.runTransaction(insertRowAndFail),
    connection.runTransaction((database) => insertRow(database, 2)),
  ]);

  expect(await connection.runQuery(readRows)).toEqual([{ id: 2 }]);
});
