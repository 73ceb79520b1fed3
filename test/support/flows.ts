import { pressButtons, typeText } from "./renderApp";

export async function completeOnboarding(netWorth = "50000") {
  await pressButtons("Get started", /^Continue with/);
  await typeText("Net worth", netWorth);
  await pressButtons("Continue", "Finish");
}

export async function addSpending(amount, label = "") {
  await pressButtons("Add spending");
  await typeText("Amount", amount);
  await typeText("Label (optional)", label);
  await pressButtons("Add");
}

export async function deleteAllData() {
  await pressButtons("Delete all data");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButtons("Delete");
}
