import initSqlJs from 'sql.js';

const sqlModule = initSqlJs();

/** An in-memory SQLite database. `statements` logs the SQL of every call. */
export function createTestDatabase() {
  const connection = sqlModule.then((sql) => new sql.Database());
  const statements = [];

  async function queryRows(sql, parameters = []) {
    statements.push(sql);
    const statement = (await connection).prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    statements,
    queryRows,
    async runStatement(sql, parameters?) {
      await queryRows(sql, parameters);
    },
    async executeScript(sql) {
      statements.push(sql);
      (await connection).exec(sql);
    },
  };
}
