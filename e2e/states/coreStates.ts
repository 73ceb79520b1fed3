const TO_NET_WORTH_STEP = ["Get started", /^Continue with/];

export const CORE_STATES = {
  "onboarding-welcome": {},
  "onboarding-currency": { buttons: ["Get started"] },
  "onboarding-currency-not-found": {
    buttons: ["Get started"],
    act: (app) => app.typeText("Search currencies", "zzz"),
  },
  "onboarding-net-worth-error": { buttons: [...TO_NET_WORTH_STEP, "Continue"] },
  "onboarding-target": {
    buttons: TO_NET_WORTH_STEP,
    async act(app) {
      await app.typeText("Net worth", "50000");
      await app.pressButtons("Continue");
    },
  },
  "startup-database-error": { options: { failOpen: 1 } },

  "cockpit-empty": { data: "empty" },
  "cockpit-sample": { data: "sampleWithDraft" },
  "cockpit-hidden": { data: "sample", buttons: ["Hide amounts"] },
  "cockpit-backup-prompt": { options: { dataset: "three-months" } },
  "cockpit-negative": { data: "overspent" },
  "cockpit-income-one": { data: "outliers" },
  "cockpit-no-spending": { data: "noSpending" },
  "cockpit-reached": { data: "reached" },
  "cockpit-overdue": { data: "oneMonth", options: { today: "2027-06-15" } },
  "cockpit-after-lock": {
    data: "sampleWithDraft",
    buttons: ["Monthly Close", "Lock month", "Lock"],
  },
  "months-list": { data: "fiftyYears", buttons: ["See all"] },

  "close-first-month": { data: "empty", buttons: ["Monthly Close"] },
  "close-month-picker": { data: "empty", buttons: ["Monthly Close", /^First month/] },
  "close-new-draft": { data: "sample", buttons: ["Monthly Close"] },
  "close-copy": { data: "sample", buttons: ["Monthly Close", "Copy from November"] },
  "close-draft": { data: "sampleWithDraft", buttons: ["Monthly Close"] },
  "close-negative": {
    data: "sampleWithDraft",
    buttons: ["Monthly Close"],
    act: (app) => app.typeText("Take-home income", "2100"),
  },
  "close-invalid": {
    data: "sampleWithDraft",
    buttons: ["Monthly Close"],
    async act(app) {
      await app.typeText("Take-home income", "1e5");
      await app.typeText("Target", "95.5");
    },
  },
  "close-add-entry": {
    data: "sampleWithDraft",
    buttons: ["Monthly Close", "Add spending"],
    act: (app) => app.typeText("Amount", "84.5"),
  },
  "close-edit-failed": {
    data: "sampleWithDraft",
    options: { failWrites: 1 },
    buttons: ["Monthly Close", /^Rent/, "Save"],
  },
  "close-open-failed": { data: "sample", options: { failWrites: 1 }, buttons: ["Monthly Close"] },
  "close-undo": { data: "sampleWithDraft", buttons: ["Monthly Close", /^Rent/, "Delete"] },
  "close-lock": { data: "sampleWithDraft", buttons: ["Monthly Close", "Lock month"] },
  "close-lock-warnings": {
    data: "sampleWithDraft",
    buttons: ["Monthly Close"],
    async act(app) {
      await app.typeText("Take-home income", "58000");
      await app.pressButtons("Lock month");
    },
  },
  "close-caught-up": { data: "caughtUp", buttons: ["Monthly Close"] },

  "detail-sample": { data: "sample", buttons: [/^November 2026/] },
  "detail-negative": { data: "overspent", buttons: [/^November 2026/] },
  "detail-no-spending": { data: "noSpending", buttons: [/^November 2026/] },
};
