import initSqlJs from "sql.js";

const sqlJs = initSqlJs();

/** An in-memory SQLite database behind `DatabaseConnection`, with write failures on demand. */
export async function createTestDatabase() {
  const database = new (await sqlJs).Database();
  let shouldFailWrite = () => false;

  function checkWrite(sql) {
    if (sql !== "ROLLBACK" && shouldFailWrite()) throw new Error("injected write failure");
  }

  const connection = {
    async execAsync(sql) {
      checkWrite(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      checkWrite(sql);
      database.run(sql, parameters);
      const [[lastInsertRowId]] = database.exec("SELECT last_insert_rowid()")[0].values;
      return { lastInsertRowId };
    },
    async getAllAsync(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    // The data must outlive the connection, as a file does.
    async closeAsync() {},
  };

  return {
    connection,
    setWritesFailing(isFailing) {
      shouldFailWrite = () => isFailing;
    },
    /** Fails only the write statement at `statementIndex` from now; BEGIN and COMMIT count. */
    failWriteAt(statementIndex) {
      let nextIndex = 0;
      shouldFailWrite = () => nextIndex++ === statementIndex;
    },
    exportBytes: () => Buffer.from(database.export()),
    async dumpTables() {
      const tables = await connection.getAllAsync(
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
      );
      const dump = {};
      for (const { name } of tables)
        dump[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
      return dump;
    },
  };
}
