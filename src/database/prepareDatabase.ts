import type { DatabaseConnection } from "./connection";
import { MIGRATIONS } from "./migrations";
import { runTransaction } from "./runTransaction";

export class NewerSchemaError extends Error {}

/** Sets the connection's pragmas and applies pending migrations in one transaction. */
export async function prepareDatabase(connection: DatabaseConnection): Promise<void> {
  await connection.execAsync(`
    PRAGMA foreign_keys = ON;
    PRAGMA recursive_triggers = ON;
    PRAGMA secure_delete = ON;
    PRAGMA synchronous = FULL;
  `);
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  if (version === MIGRATIONS.length) return;

  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
