import { openScreenState, SCREEN_STATES } from "./states/screenStates";
import { emulateFontScale } from "./support/emulateFontScale";
import { expect, test } from "./support/fixtures";

const SETTLE_MS = 300;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const PROFILES = {
  dark: { appearance: "dark", locale: "en-US" },
  light: { appearance: "light", locale: "en-US" },
  eur: { appearance: "dark", locale: "de-DE", conversion: { currency: "EUR" } },
  inr: { appearance: "light", locale: "en-IN", conversion: { currency: "INR", factor: 40 } },
  jpy: { appearance: "light", locale: "ja-JP", conversion: { currency: "JPY", factor: 100 } },
  idr: {
    appearance: "dark",
    locale: "id-ID",
    conversion: { currency: "IDR", factor: 100_000, netWorthFactor: 10_000_000 },
  },
};

function measureScrollOverflow() {
  if (document.querySelector("[aria-modal]")) return 0;
  const scrollViews = [...document.querySelectorAll("div")].filter(
    (element) =>
      getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

function findTruncatedTexts() {
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((element) => element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0)
    .filter((element) => getComputedStyle(element).overflowX !== "visible")
    .map((element) => element.textContent || element.value);
}

async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_MS);
}

/** Captures the viewport and, when the screen scrolls, its whole length under `full/`. */
async function captureScreen(page, outputDirectory, stateName) {
  await page.screenshot({ path: `${outputDirectory}/${stateName}.png` });
  expect
    .soft(await page.evaluate(findTruncatedTexts), `truncated in ${outputDirectory}`)
    .toEqual([]);
  const overflow = await page.evaluate(measureScrollOverflow);
  if (overflow === 0) return;
  const { width, height } = page.viewportSize();
  await resizeViewport(page, { width, height: height + overflow });
  await page.screenshot({ path: `${outputDirectory}/full/${stateName}.png` });
}

for (const [profileName, { appearance, locale, conversion }] of Object.entries(PROFILES)) {
  test.describe(`@${profileName}`, () => {
    test.use({ locale, contextOptions: { reducedMotion: "reduce" } });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ app, page }) => {
        app.defaultOptions.appearance = appearance;
        await openScreenState(app, state, conversion);

        await resizeViewport(page, REGULAR_VIEWPORT);
        await captureScreen(page, `screenshots/${profileName}`, stateName);
        await resizeViewport(page, SMALL_VIEWPORT);
        await captureScreen(page, `screenshots/${profileName}-small`, stateName);
        await resizeViewport(page, REGULAR_VIEWPORT);
        await page.evaluate(emulateFontScale, 2);
        await captureScreen(page, `screenshots/${profileName}-large-text`, stateName);
      });
    }
  });
}
