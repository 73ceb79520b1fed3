function buildSettingsState(buttons, act) {
  return { data: "sample", buttons: ["Settings", ...buttons], act };
}

export const SETTINGS_STATES = {
  "settings-free": buildSettingsState([]),
  "settings-pro": { ...buildSettingsState([]), isPro: true },
  "settings-net-worth": buildSettingsState([/^Net worth/], (app) =>
    app.typeText("Net worth", "-1234567890123"),
  ),
  "settings-target": buildSettingsState([/^Default target/]),
  "settings-allocation": buildSettingsState([/^Allocation/]),
  "settings-currency": buildSettingsState([/^Currency/], (app) =>
    app.getControl("radio", /^AED/).click(),
  ),
  "settings-reminder-day": buildSettingsState([], async (app) => {
    await app.getControl("switch", "Monthly reminder").click();
    await app.pressButtons(/^Day of the month/);
  }),
  "settings-delete": buildSettingsState(["Delete all data"]),
  "settings-about": buildSettingsState(["About"]),
  "startup-locked": buildSettingsState([], async (app) => {
    app.page.once("dialog", (dialog) => dialog.accept());
    await app.getControl("switch", "App lock").click();
    await app.page.getByRole("switch", { name: "App lock", checked: true }).waitFor();
    await app.open();
  }),
};
