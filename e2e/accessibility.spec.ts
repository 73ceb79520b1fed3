import AxeBuilder from "@axe-core/playwright";

import { openScreenState, SCREEN_STATES } from "./states/screenStates";
import { expect, test } from "./support/fixtures";

// Contrast is measured on settled colours.
test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const appearance of ["dark", "light"]) {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} has no serious or critical violation in the ${appearance} theme`, async ({
      app,
      page,
    }) => {
      app.defaultOptions.appearance = appearance;
      await openScreenState(app, state);

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();

      const failures = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
        );
      expect(failures).toEqual([]);
    });
  }
}
