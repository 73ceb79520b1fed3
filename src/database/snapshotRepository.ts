import type { DatabaseConnection } from "./connection";
import { fromHundredths, toHundredths } from "./hundredths";
import type { NetWorthSnapshot } from "../domain/netWorth";

interface SnapshotRow {
  id: number;
  amount_hundredths: number;
  recorded_at: string;
}

export async function selectSnapshots(connection: DatabaseConnection): Promise<NetWorthSnapshot[]> {
  const rows = await connection.getAllAsync<SnapshotRow>(
    "SELECT * FROM net_worth_snapshot ORDER BY id",
    [],
  );
  return rows.map((row) => ({
    id: row.id,
    amount: fromHundredths(row.amount_hundredths),
    recordedAt: row.recorded_at,
  }));
}

export async function insertSnapshot(
  connection: DatabaseConnection,
  { amount, recordedAt }: Omit<NetWorthSnapshot, "id">,
): Promise<NetWorthSnapshot> {
  const { lastInsertRowId } = await connection.runAsync(
    "INSERT INTO net_worth_snapshot (amount_hundredths, recorded_at) VALUES (?, ?)",
    [toHundredths(amount), recordedAt],
  );
  return { id: lastInsertRowId, amount, recordedAt };
}

export async function deleteSnapshot(
  connection: DatabaseConnection,
  snapshotId: number,
): Promise<void> {
  await connection.runAsync("DELETE FROM net_worth_snapshot WHERE id = ?", [snapshotId]);
}
