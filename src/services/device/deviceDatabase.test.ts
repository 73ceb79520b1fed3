import { openDeviceDatabase } from "./deviceDatabase";

jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/Documents/SQLite",
  openDatabaseAsync: async (databaseName: string) => ({ databaseName }),
}));
jest.mock("../../../modules/backup-exclusion", () => ({ backupExclusionModule: null }));

const moduleExports = jest.requireMock("../../../modules/backup-exclusion");

it("excludes the database directory from backup", async () => {
  const excludeDirectory = jest.fn();
  moduleExports.backupExclusionModule = { excludeDirectory };

  await openDeviceDatabase();

  expect(excludeDirectory).toHaveBeenCalledWith("/Documents/SQLite");
});

it("opens the database where the backup exclusion module is absent", async () => {
  moduleExports.backupExclusionModule = null;

  expect(await openDeviceDatabase()).toEqual({ databaseName: "keeprate.db" });
});
