import type { DatabaseConnection } from "./connection";

/** Each list has a child table before its parent, which is the order for dropping. */
export const MONTH_TABLES = ["spend_entry", "month"];
export const FINANCIAL_TABLES = [...MONTH_TABLES, "net_worth_snapshot", "settings"];
export const ALL_TABLES = [...FINANCIAL_TABLES, "entitlement", "preferences"];

/**
 * Empties `tableNames` by dropping them and recreating them with their indexes and triggers,
 * because the lock triggers refuse DELETE. Call it inside a transaction.
 */
export async function recreateTables(
  connection: DatabaseConnection,
  tableNames: string[],
): Promise<void> {
  const definitions = await connection.getAllAsync<{ sql: string }>(
    `SELECT sql FROM sqlite_schema
     WHERE sql IS NOT NULL AND tbl_name IN (${tableNames.map(() => "?").join(", ")})
     ORDER BY type <> 'table', rowid`,
    tableNames,
  );
  await connection.execAsync(tableNames.map((tableName) => `DROP TABLE ${tableName};`).join("\n"));
  await connection.execAsync(definitions.map(({ sql }) => `${sql};`).join("\n"));
}
