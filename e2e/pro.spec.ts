import { writeFile } from "node:fs/promises";

import { expect, test } from "./support/fixtures";

test("check 9: a purchase opens Trajectory, also after a reload with the store offline", async ({
  app,
  page,
}) => {
  await app.open({ dataset: "three-months" });
  await app.pressButtons("Trajectory, Pro", "Buy Pro · $29.99");
  await expect(page.getByTestId("year-delta")).toBeVisible();

  await app.open({ purchase: "offline" });
  await app.pressButtons("Trajectory");

  await expect(page.getByTestId("year-delta")).toBeVisible();
});

test("check 10: Reset returns a negative year delta to 0", async ({ app, page }) => {
  await app.open({ dataset: "sample", pro: 1 });
  await app.pressButtons("Trajectory");
  await app.dragSlider(59);
  await expect(page.getByTestId("year-delta")).toHaveText("−4 yrs");

  await app.pressButtons("Reset");

  await expect(page.getByTestId("year-delta")).toHaveText("0 yrs");
});

test("check 11: the CSV has the header and three rows, without the draft", async ({ app }) => {
  await app.open({ dataset: "three-months", pro: 1 });
  await app.pressButtons("Monthly Close", /^Same as/, "Back", "Settings");

  const file = await app.downloadFile("Export CSV");

  expect(file.toString().trimEnd().split("\n")).toEqual([
    "year,month,income,target_pct,spent,actual_rate,flex_delta,flex_fund",
    "2026,10,4000.00,40.00,2000.00,50.00,400.00,400.00",
    "2026,11,4000.00,40.00,3000.00,25.00,-600.00,-200.00",
    "2026,12,4000.00,40.00,1900.00,52.50,500.00,300.00",
  ]);
});

test("check 12: Restore brings Pro back after Delete all data", async ({ app, page }) => {
  await app.open({ dataset: "three-months", pro: 1 });
  await app.pressButtons("Settings", "Delete all data");
  await app.typeText("Type DELETE to confirm", "DELETE");
  await app.pressButtons("Delete", "Get started", "Continue with USD");
  await app.typeText("Net worth", "0");

  await app.pressButtons("Continue", "Finish", "Settings", "Restore purchase");

  await expect(page.getByText("Owned")).toBeVisible();
});

test("the Rate Card is shared as a PNG", async ({ app }, testInfo) => {
  await app.open({ dataset: "sample", pro: 1 });
  await app.pressButtons(/^Rate Card/);

  const file = await app.downloadFile("Share");

  await writeFile(testInfo.outputPath("rate-card.png"), file);
  expect(file.subarray(1, 4).toString()).toBe("PNG");
});
