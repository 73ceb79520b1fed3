import { act, screen } from "@testing-library/react-native";

import { AHEAD_MONTH, buildData } from "../../../test/support/builders";
import {
  isSwitchOn,
  pressButtons,
  pressControl,
  renderApp,
  setSwitch,
  typeText,
} from "../../../test/support/renderApp";

let environment;

beforeEach(async () => {
  environment = await renderApp({ data: buildData([AHEAD_MONTH]) });
  await pressButtons("Settings");
});

it("recomputes the date from a new net worth", async () => {
  await pressButtons(/^Net worth/);
  await typeText("Net worth", "150000");
  await pressButtons("Save", "Back");

  expect(screen.getByTestId("fi-date")).toHaveTextContent("December 2037");
});

it("recomputes the date from a new allocation", async () => {
  await pressButtons(/^Allocation/);
  await pressControl("radio", /^Conservative/);
  await pressButtons("Back");

  expect(screen.getByTestId("fi-date")).toHaveTextContent("October 2043");
});

it("gives a new draft the new default target", async () => {
  await pressButtons(/^Default target/, "50%", "Save", "Back", "Monthly Close");

  expect(screen.getByLabelText("Target")).toHaveDisplayValue("50");
});

it("relabels amounts in a new currency", async () => {
  await pressButtons(/^Currency/);
  await typeText("Search currencies", "eur");
  await pressControl("radio", /^EUR/);
  await pressButtons("Change to EUR", "Back");

  expect(screen.getByTestId("flex-fund")).toHaveTextContent("+€400.00");
});

it("applies the light palette", async () => {
  await pressButtons(/^Appearance/);
  await pressControl("radio", "Light");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#0F172A" });
});

it("exports after a purchase that started from Export CSV", async () => {
  await pressButtons(/^Export CSV/, /^Buy Pro ·/);
  await screen.findByText("Owned");

  expect(environment.services.files.shareFile).toHaveBeenCalledTimes(1);
});

it("keeps Delete disabled until the word is typed", async () => {
  await pressButtons("Delete all data");
  await typeText("Type DELETE to confirm", "DELET");

  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

describe("the reminder", () => {
  it("is scheduled on the chosen day", async () => {
    await setSwitch("Monthly reminder", true);
    await pressButtons(/^Day of the month/);
    await pressControl("radio", "28th");

    expect(environment.services.reminders.state.scheduledDay).toBe(28);
  });

  it("is cancelled when switched off", async () => {
    await setSwitch("Monthly reminder", true);
    await setSwitch("Monthly reminder", false);

    expect(environment.services.reminders.state.scheduledDay).toBeNull();
  });

  it("stays off and links to the system's settings when permission is denied", async () => {
    environment.services.reminders.state.isPermissionGranted = false;

    await setSwitch("Monthly reminder", true);

    expect(isSwitchOn("Monthly reminder")).toBe(false);
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  it("opens Monthly Close when tapped", async () => {
    act(environment.services.reminders.emitTap);

    expect(await screen.findByTestId("actual-rate")).toBeOnTheScreen();
  });
});
