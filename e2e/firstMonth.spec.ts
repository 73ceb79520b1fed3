import { expect, test } from "./support/fixtures";

test("a month locked after first launch survives a reload", async ({ app, page }) => {
  await app.open();
  await app.pressButtons("Get started", "Continue with USD");
  await app.typeText("Net worth", "50,000");
  await app.pressButtons("Continue", "Finish", "Close your first month");
  await app.typeText("Take-home income", "4000");
  await app.addSpending("2000", "Rent");
  await app.pressButtons("Lock month", "Lock");
  await expect(page.getByTestId("savings-rate")).toHaveText("50%");

  await page.reload();

  await expect(page.getByTestId("savings-rate")).toHaveText("50%");
  await expect(page.getByTestId("flex-fund")).toHaveText("+$400.00");
  await expect(page.getByTestId("fi-date")).toHaveText("June 2041");
});

test("the largest net worth survives a reload exactly", async ({ app, page }) => {
  await app.open({ dataset: "three-months" });
  await app.pressButtons("Settings", /^Net worth/);
  await app.typeText("Net worth", "-9999999999999.99");
  await app.pressButtons("Save", "Back");

  await page.reload();

  await expect(page.getByText("−$9,999,999,999,999.99")).toBeVisible();
});

test("the income error stays in view when a keyboard shrinks the screen", async ({ app, page }) => {
  await app.open({ dataset: "empty" });
  await app.pressButtons("Monthly Close");
  await app.typeText("Take-home income", "1e5");

  await page.setViewportSize({ width: 375, height: 387 });

  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});
