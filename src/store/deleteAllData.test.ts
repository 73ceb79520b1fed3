import { deleteAllData } from "./deleteAllData";
import { saveReminderDay } from "./reminderActions";
import { AHEAD_MONTH, buildData } from "../../test/support/builders";
import { openTestStore } from "../../test/support/testServices";

const SCHEMA_QUERY = "SELECT sql FROM sqlite_schema ORDER BY name";
let environment;

beforeEach(async () => {
  environment = await openTestStore({
    data: buildData([{ ...AHEAD_MONTH, entryCount: 900 }]),
    isPro: true,
  });
  await saveReminderDay(environment.store, 5);
});

it("has entry labels in the database's bytes beforehand", () => {
  expect(environment.database.exportBytes().includes("Groceries")).toBe(true);
});

describe("after deleteAllData", () => {
  beforeEach(() => deleteAllData(environment.store));

  it("has no entry label in the database's bytes", () => {
    expect(environment.database.exportBytes().includes("Groceries")).toBe(false);
  });

  it("has the rows of a new database", async () => {
    const { database } = await openTestStore();

    expect(await environment.database.dumpTables()).toEqual(await database.dumpTables());
  });

  it("has the tables, indexes and triggers of a new database", async () => {
    const { database } = await openTestStore();

    expect(await environment.database.connection.getAllAsync(SCHEMA_QUERY)).toEqual(
      await database.connection.getAllAsync(SCHEMA_QUERY),
    );
  });

  it("has cleared the cache of exports", () => {
    expect(environment.services.files.clearCache).toHaveBeenCalledTimes(1);
  });

  it("has no reminder scheduled", () => {
    expect(environment.services.reminders.state.scheduledDay).toBeNull();
  });
});
