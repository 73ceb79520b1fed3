import type { DatabaseConnection, SqlValue } from "./connection";

// One statement for each row would cost one native round trip for each row.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows` in order. Each row has one value for each of `columnNames`. */
export async function insertRows(
  connection: DatabaseConnection,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly SqlValue[][],
): Promise<void> {
  const rowPlaceholder = `(${columnNames.map(() => "?").join(", ")})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(", ")})
       VALUES ${batch.map(() => rowPlaceholder).join(", ")}`,
      batch.flat(),
    );
  }
}
