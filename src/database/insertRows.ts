import type { DatabaseConnection, SqlValue } from "./connection";

// One statement for each row would cost one native round trip for each row.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows` in order, each with one value for each of `columnNames`. Returns the last id. */
export async function insertRows(
  connection: DatabaseConnection,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly SqlValue[][],
): Promise<number> {
  const rowPlaceholder = `(${columnNames.map(() => "?").join(", ")})`;
  let lastRowId = 0;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    const result = await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(", ")})
       VALUES ${batch.map(() => rowPlaceholder).join(", ")}`,
      batch.flat(),
    );
    lastRowId = result.lastInsertRowId;
  }
  return lastRowId;
}
