import { openScreenState, SCREEN_STATES } from "./states/screenStates";
import { emulateFontScale } from "./support/emulateFontScale";
import { test } from "./support/fixtures";

const SETTLE_MS = 500;
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = {
  dark: {},
  light: { appearance: "light" },
  small: { browser: { viewport: SMALL_VIEWPORT } },
  "large-text": { fontScale: 2 },
  eur: { browser: { locale: "de-DE" }, conversion: { currency: "EUR" } },
  inr: { browser: { locale: "en-IN" }, conversion: { currency: "INR", factor: 40 } },
  jpy: {
    appearance: "light",
    browser: { locale: "ja-JP", viewport: SMALL_VIEWPORT },
    conversion: { currency: "JPY", factor: 100 },
  },
  idr: {
    browser: { locale: "id-ID", viewport: SMALL_VIEWPORT },
    conversion: { currency: "IDR", factor: 200_000, netWorthFactor: 10_000_000 },
  },
};

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll("div")].filter(
    (element) =>
      getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
  );
  const hasDialog = document.querySelector("[aria-modal]") !== null;
  return hasDialog
    ? 0
    : Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

for (const [variantName, { browser, appearance, fontScale, conversion }] of Object.entries(
  VARIANTS,
)) {
  test.describe(`@${variantName}`, () => {
    test.use({ ...browser });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ app, page }) => {
        if (appearance) app.defaultOptions.appearance = appearance;
        await openScreenState(app, state, conversion);
        await page.waitForTimeout(SETTLE_MS);
        if (fontScale) await page.evaluate(emulateFontScale, fontScale);
        await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });

        const overflow = await page.evaluate(measureScrollOverflow);
        if (overflow === 0) return;
        const { width, height } = page.viewportSize();
        await page.setViewportSize({ width, height: height + overflow });
        await page.screenshot({ path: `screenshots/${variantName}/full/${stateName}.png` });
      });
    }
  });
}
