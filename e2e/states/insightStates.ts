const FI_CARD = /^Financial independence/i;

function buildExpertPulseState(data, range) {
  return {
    data,
    isPro: true,
    buttons: ["Pulse"],
    async act(app) {
      await app.getControl("radio", "Expert").click();
      await app.waitForText("Best and worst month");
      if (!range) return;
      for (const radio of await app.page.getByRole("radio", { name: range }).all())
        await radio.click();
    },
  };
}

function buildPaywallState(purchase, buttons, expectedText) {
  return {
    data: "empty",
    options: { purchase },
    buttons: ["Settings", "Buy Pro", ...buttons],
    act: (app) => app.waitForText(expectedText),
  };
}

function buildTrajectoryState(data, act) {
  return { data, isPro: true, buttons: ["Trajectory"], act };
}

export const INSIGHT_STATES = {
  "pulse-threshold": { data: "oneMonth", buttons: ["Pulse"] },
  "pulse-beginner": {
    data: "sampleWithDraft",
    buttons: ["Pulse"],
    act: (app) => app.getControl("img", /^Chart of savings-rate/).click(),
  },
  "pulse-3-months": buildExpertPulseState("threeMonths"),
  "pulse-26-months": buildExpertPulseState("sampleWithDraft"),
  "pulse-120-months": buildExpertPulseState("tenYears", "All"),
  "pulse-50-years": buildExpertPulseState("fiftyYears", "All"),
  "pulse-identical": buildExpertPulseState("identical"),
  "pulse-outliers": buildExpertPulseState("outliers"),
  "pulse-all-behind": buildExpertPulseState("overspent"),

  "plan-sample": { data: "sampleWithDraft", buttons: [FI_CARD] },
  "plan-empty": { data: "empty", buttons: [FI_CARD] },
  "plan-not-reachable": { data: "overspent", buttons: [FI_CARD] },
  "plan-reached": { data: "reached", buttons: [FI_CARD] },
  "plan-withdrawal-rate": { data: "sample", buttons: [FI_CARD, /^Withdrawal rate/] },
  "plan-delete-snapshot": { data: "sampleWithDraft", buttons: [FI_CARD, /^Delete net worth/] },
  "plan-guide": { data: "empty", buttons: [/^Flex Fund/i] },

  "trajectory-sample": buildTrajectoryState("sample", (app) => app.dragSlider(60)),
  "trajectory-scrub": buildTrajectoryState("sample", (app) =>
    app.getControl("img", /^Chart of net worth/).click(),
  ),
  "trajectory-empty": buildTrajectoryState("empty"),
  "trajectory-reached": buildTrajectoryState("reached"),
  "trajectory-not-reachable": buildTrajectoryState("overspent"),
  "trajectory-beyond-chart": buildTrajectoryState("distant"),

  "card-sample": { data: "sample", isPro: true, buttons: [/^Rate Card/] },
  "card-negative-amounts": {
    data: "overspent",
    isPro: true,
    buttons: [/^Rate Card/],
    act: (app) => app.getControl("switch", "Show amounts").click(),
  },

  "paywall-loading": {
    data: "empty",
    options: { storeDelay: 60_000 },
    buttons: ["Trajectory, Pro"],
  },
  "paywall-ready": buildPaywallState("succeed", [], "$29.99"),
  "paywall-pending": {
    data: "empty",
    options: { storeDelay: 4000 },
    buttons: ["Trajectory, Pro", /^Buy Pro ·/],
  },
  "paywall-offline": buildPaywallState("offline", [], "Could not reach"),
  "paywall-failed": buildPaywallState("fail", [/^Buy Pro ·/], "did not go through"),
  "paywall-cancelled": buildPaywallState("cancel", [/^Buy Pro ·/], "cancelled"),
  "paywall-not-owned": buildPaywallState("succeed", ["Restore purchase"], "Nothing to restore"),
  "paywall-success": buildPaywallState("succeed", [/^Buy Pro ·/], "Pro is yours"),
  "paywall-unavailable": buildPaywallState("unavailable", [], "be bought"),
};
