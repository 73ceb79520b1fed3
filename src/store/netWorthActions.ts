import type Decimal from "decimal.js";

import type { Store } from "./openStore";
import { deleteSnapshot, insertSnapshot } from "../database/snapshotRepository";
import { assertValid, validateNetWorth, ValidationError } from "../domain/validation";

export function recordNetWorth(store: Store, amount: Decimal): Promise<void> {
  return store.commit(async (connection, state) => {
    assertValid(validateNetWorth(amount));
    const recordedAt = store.services.clock.getNow().toISOString();
    const snapshot = await insertSnapshot(connection, { amount, recordedAt });
    return { snapshots: [...state.snapshots, snapshot] };
  });
}

export function removeSnapshot(store: Store, snapshotId: number): Promise<void> {
  return store.commit(async (connection, state) => {
    const snapshots = state.snapshots.filter(({ id }) => id !== snapshotId);
    if (snapshots.length === 0) {
      throw new ValidationError("Your only net worth can't be deleted. Add the right one first.");
    }
    await deleteSnapshot(connection, snapshotId);
    return { snapshots };
  });
}
