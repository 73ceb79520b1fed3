import type { DatabaseConnection } from "./connection";

export async function selectIsProUnlocked(connection: DatabaseConnection): Promise<boolean> {
  const rows = await connection.getAllAsync(
    "SELECT id FROM entitlement WHERE pro_unlocked = 1",
    [],
  );
  return rows.length > 0;
}

export async function upsertEntitlement(
  connection: DatabaseConnection,
  productId: string,
  verifiedAt: string,
): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO entitlement (id, pro_unlocked, product_id, verified_at)
     VALUES (1, 1, ?, ?)`,
    [productId, verifiedAt],
  );
}
