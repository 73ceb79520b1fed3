import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import { createTestEnvironment } from "../../../test/support/testServices";

// Month 1 (November 2026) is locked and holds entry 1. Month 2 is the draft and holds entry 2.
const data = buildData([AHEAD_MONTH, { ...AHEAD_MONTH, isDraft: true }]);
const LOCK_DRAFT = "UPDATE month SET status = 'locked', locked_at = '' WHERE id = 2;";

async function executeSql(sql) {
  const { database } = await createTestEnvironment({ data });
  await database.connection.execAsync(sql);
}

it.each([
  ["updating a locked month", "UPDATE month SET income_hundredths = 1 WHERE id = 1", "is locked"],
  [
    "unlocking a month",
    "UPDATE month SET status = 'draft', locked_at = NULL WHERE id = 1",
    "is locked",
  ],
  ["deleting a locked month", "DELETE FROM month WHERE id = 1", "is locked"],
  [
    "updating a locked entry",
    "UPDATE spend_entry SET amount_hundredths = 1 WHERE id = 1",
    "is locked",
  ],
  ["deleting a locked entry", "DELETE FROM spend_entry WHERE id = 1", "is locked"],
  ["deleting every entry", "DELETE FROM spend_entry", "is locked"],
  [
    "inserting into a locked month",
    "INSERT INTO spend_entry VALUES (NULL, 1, 1, NULL, '')",
    "is locked",
  ],
  [
    "moving an entry into a locked month",
    "UPDATE spend_entry SET month_id = 1 WHERE id = 2",
    "is locked",
  ],
  [
    "moving an entry out of a locked month",
    "UPDATE spend_entry SET month_id = 2 WHERE id = 1",
    "is locked",
  ],
  [
    "INSERT OR REPLACE on a locked entry",
    "INSERT OR REPLACE INTO spend_entry VALUES (1, 2, 1, NULL, '')",
    "already exists",
  ],
  [
    "UPDATE OR REPLACE onto a locked entry",
    "UPDATE OR REPLACE spend_entry SET id = 1 WHERE id = 2",
    "immutable",
  ],
  [
    "INSERT OR REPLACE on a locked month",
    "INSERT OR REPLACE INTO month VALUES (NULL, 2026, 11, 1, 0, 'locked', '')",
    "already exists",
  ],
  [
    "UPDATE OR REPLACE onto a locked month",
    "UPDATE OR REPLACE month SET month = 11 WHERE id = 2",
    "directly follow",
  ],
  [
    "a second draft",
    "INSERT INTO month VALUES (NULL, 2027, 1, 0, 0, 'draft', NULL)",
    "draft month already exists",
  ],
  [
    "a gap between months",
    `${LOCK_DRAFT} INSERT INTO month VALUES (NULL, 2027, 2, 0, 0, 'draft', NULL)`,
    "directly follow",
  ],
  [
    "a month before the first",
    `${LOCK_DRAFT} INSERT INTO month VALUES (NULL, 2026, 10, 0, 0, 'draft', NULL)`,
    "directly follow",
  ],
  [
    "a lock at income 0",
    `UPDATE month SET income_hundredths = 0 WHERE id = 2; ${LOCK_DRAFT}`,
    "locked_income_is_positive",
  ],
  [
    "a fractional amount",
    "UPDATE spend_entry SET amount_hundredths = 1.5 WHERE id = 2",
    "cannot store REAL",
  ],
])("refuses %s", async (_, sql, expectedError) => {
  await expect(executeSql(sql)).rejects.toThrow(expectedError);
});

it("accepts the draft of the month after the last locked one", async () => {
  await expect(
    executeSql(`${LOCK_DRAFT} INSERT INTO month VALUES (NULL, 2027, 1, 0, 0, 'draft', NULL)`),
  ).resolves.toBeUndefined();
});
