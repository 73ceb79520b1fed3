import { screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData, NOW } from "../../../test/support/builders";
import {
  isSwitchOn,
  mountApp,
  pressButtons,
  renderApp,
  setAppState,
  setSwitch,
  typeText,
} from "../../../test/support/renderApp";
import { createTestEnvironment } from "../../../test/support/testServices";

const data = buildData([AHEAD_MONTH]);

async function launchLocked(result) {
  const environment = await createTestEnvironment({
    data,
    preferences: { isAppLockEnabled: true },
  });
  environment.services.appLock.authenticate
    .mockResolvedValueOnce(result)
    .mockResolvedValue("cancelled");
  await mountApp(environment);
  return environment;
}

async function backgroundApp({ services }, durationMs) {
  await setAppState("background");
  services.clock.getNow.mockReturnValue(new Date(NOW.getTime() + durationMs));
  await setAppState("active");
}

function isContentVisible() {
  return screen.queryByTestId("savings-rate") !== null;
}

it.each([
  ["success", true],
  ["noPasscode", true],
  ["cancelled", false],
  ["lockedOut", false],
  ["failed", false],
])("after result %j at launch, content is visible: %p", async (result, expected) => {
  await launchLocked(result);

  expect(isContentVisible()).toBe(expected);
});

it("explains a lockout", async () => {
  await launchLocked("lockedOut");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Too many attempts/);
});

it.each([
  [59_000, true],
  [60_000, false],
  [-1000, false],
])("after %d ms in the background, content is visible: %p", async (durationMs, expected) => {
  await backgroundApp(await launchLocked("success"), durationMs);

  expect(isContentVisible()).toBe(expected);
});

it("does not prompt again on return from a cancelled prompt", async () => {
  const { services } = await launchLocked("cancelled");

  await setAppState("inactive");
  await setAppState("active");

  expect(services.appLock.authenticate).toHaveBeenCalledTimes(1);
});

it("has the system protect the app switcher", async () => {
  const { services } = await launchLocked("success");

  expect(services.appLock.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

it("covers an open sheet as well as the screen while inactive", async () => {
  await launchLocked("success");
  await pressButtons("Monthly Close", "Add spending");

  await setAppState("inactive");

  expect(screen.getAllByText("Keeprate", { includeHiddenElements: true })).toHaveLength(2);
});

it("keeps typed text across a lock", async () => {
  const environment = await launchLocked("success");
  await pressButtons("Monthly Close", "Add spending");
  await typeText("Amount", "84.");
  environment.services.appLock.authenticate.mockResolvedValue("success");

  await backgroundApp(environment, 120_000);

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("84.");
});

it.each([
  [true, "success", true],
  [true, "cancelled", false],
  [true, "noPasscode", false],
  [false, "success", false],
  [false, "lockedOut", true],
  [false, "noPasscode", false],
])("switching the lock to %p with result %j leaves it %p", async (isOn, result, expected) => {
  const { services } = await renderApp({ data, preferences: { isAppLockEnabled: !isOn } });
  services.appLock.authenticate.mockResolvedValue(result);
  await pressButtons("Settings");

  await setSwitch("App lock", isOn);

  expect(isSwitchOn("App lock")).toBe(expected);
});
