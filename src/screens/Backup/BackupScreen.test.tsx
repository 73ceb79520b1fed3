import { screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import { pressButtons, renderApp } from "../../../test/support/renderApp";

it.each([
  [["Yes, it's saved"], /9 January/],
  [["Not yet", "Back"], /Never/],
])("after %j shows the last backup as %s", async (buttons, expected) => {
  await renderApp({ data: buildData([AHEAD_MONTH]) });

  await pressButtons("Settings", /^Save a backup/, "Save backup file", ...buttons);

  expect(screen.getByRole("button", { name: /^Save a backup/ })).toHaveTextContent(expected);
});

it("reports a backup that could not be written", async () => {
  const { services } = await renderApp({ data: buildData([AHEAD_MONTH]) });
  services.files.shareFile.mockRejectedValue(new Error("ENOSPC"));

  await pressButtons("Settings", /^Save a backup/, "Save backup file");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Could not create the backup/);
});
