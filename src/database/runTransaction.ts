import type { DatabaseConnection } from "./connection";

/** Commits the writes of `task`, or none of them. Calls must not overlap: use the task queue. */
export async function runTransaction<Result>(
  connection: DatabaseConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync("BEGIN IMMEDIATE");
    const result = await task();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
