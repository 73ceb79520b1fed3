import { screen } from "@testing-library/react-native";

import {
  AHEAD_MONTH,
  BEHIND_MONTH,
  buildData,
  NOW,
  repeatMonth,
} from "../../../test/support/builders";
import {
  pressButtons,
  pressControl,
  renderApp,
  setPickedFile,
  setSwitch,
} from "../../../test/support/renderApp";
import { serializeBackup } from "../../backup/serializeBackup";

const BACKUP_TEXT = serializeBackup({
  createdAt: NOW.toISOString(),
  ...buildData([AHEAD_MONTH, BEHIND_MONTH]),
});

async function chooseBackupInSettings() {
  setPickedFile(await renderApp({ data: buildData(repeatMonth(AHEAD_MONTH, 3)) }), BACKUP_TEXT);
  await pressButtons("Settings", "Restore from a backup", "Choose a file");
}

it("restores from the welcome screen", async () => {
  setPickedFile(await renderApp(), BACKUP_TEXT);

  await pressButtons("Restore from a backup", "Choose a file", "Restore this backup", "Restore");

  expect(screen.getByTestId("flex-fund")).toHaveTextContent("−$200.00");
});

it("says what will be lost", async () => {
  await chooseBackupInSettings();

  await pressButtons("Restore this backup");

  expect(screen.getByText(/with 3 locked months \(Sep 2026 to Nov 2026\)/)).toBeOnTheScreen();
});

it("stops at the chosen month", async () => {
  await chooseBackupInSettings();
  await setSwitch("Stop at a month", true);
  await pressButtons(/^Last month to keep/);
  await pressControl("radio", "October 2026");

  await pressButtons("Restore this backup", "Replace");

  expect(screen.getByTestId("flex-fund")).toHaveTextContent("+$400.00");
});
