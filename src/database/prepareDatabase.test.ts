import { NewerSchemaError, prepareDatabase } from "./prepareDatabase";
import { createTestDatabase } from "../../test/support/testDatabase";

it("refuses a database from a newer version", async () => {
  const { connection } = await createTestDatabase();
  await connection.execAsync("PRAGMA user_version = 99");

  await expect(prepareDatabase(connection)).rejects.toThrow(NewerSchemaError);
});

it("rolls back the migration when setting user_version fails", async () => {
  const database = await createTestDatabase();
  database.failWriteAt(3);

  await expect(prepareDatabase(database.connection)).rejects.toThrow("injected");

  expect(await database.dumpTables()).toEqual({});
});

it.each(["foreign_keys", "recursive_triggers", "secure_delete"])("turns %s on", async (pragma) => {
  const { connection } = await createTestDatabase();

  await prepareDatabase(connection);

  expect(await connection.getAllAsync(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: 1 }]);
});
