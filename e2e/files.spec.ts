import { expect, test } from "./support/fixtures";
import { buildMonthsCsv } from "../src/csv/buildMonthsCsv";
import { buildSampleMonths } from "../test/support/builders";

test("a new user's spreadsheet gives the Cockpit's figures", async ({ app, page }) => {
  await app.open();
  await app.pressButtons("Get started", "Continue with USD");
  await app.typeText("Net worth", "182400");
  await app.pressButtons("Continue", "Finish", /^Already keep/);

  await app.chooseFile("history.csv", buildMonthsCsv(buildSampleMonths()));
  await app.pressButtons("Import 26 months", "Import");

  await expect(page.getByTestId("savings-rate")).toHaveText("47.5%");
  await expect(page.getByTestId("flex-fund")).toHaveText("+$7,428.62");
  await expect(page.getByTestId("fi-date")).toHaveText("March 2039");
});

test("a saved backup replaces other data", async ({ app, page }) => {
  await app.open({ dataset: "sample" });
  await app.pressButtons("Back up");
  const backup = await app.downloadFile("Save backup file");
  await app.open({ dataset: "three-months" });

  await app.pressButtons("Settings", "Restore from a backup");
  await app.chooseFile("backup.json", backup);
  await app.pressButtons("Restore this backup", "Replace");

  await expect(page.getByTestId("flex-fund")).toHaveText("+$7,428.62");
});
