import { expect, test } from "./support/fixtures";

async function scrubToLastMonth(app, page) {
  await app.pressButtons("Pulse");
  const chart = app.getControl("img", /^Chart of spending/);
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + height / 2, { steps: 8 });
}

test("scrubbing a chart shows the value under the pointer", async ({ app, page }) => {
  await app.open({ dataset: "sample" });

  await scrubToLastMonth(app, page);

  await expect(page.getByText("Spent: $3,046.30")).toBeVisible();
});

test("a tooltip is masked while amounts are hidden", async ({ app, page }) => {
  await app.open({ dataset: "sample" });
  await app.pressButtons("Hide amounts");

  await scrubToLastMonth(app, page);

  await expect(page.getByText("Spent: ••••")).toBeVisible();
});
