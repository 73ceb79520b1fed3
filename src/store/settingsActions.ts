import Decimal from "decimal.js";

import type { Store } from "./openStore";
import { getSettings } from "./selectors";
import { updatePreferences } from "../database/preferencesRepository";
import { upsertSettings } from "../database/settingsRepository";
import { insertSnapshot } from "../database/snapshotRepository";
import type { Preferences } from "../domain/preferences";
import { DEFAULT_WITHDRAWAL_RATE_PCT, type Settings } from "../domain/settings";
import { assertValid, validateNetWorth, validateTargetPct } from "../domain/validation";

export interface OnboardingInput {
  readonly currency: string;
  readonly netWorth: Decimal;
  readonly defaultTargetPct: Decimal;
}

export function completeOnboarding(
  store: Store,
  { currency, netWorth, defaultTargetPct }: OnboardingInput,
): Promise<void> {
  return store.commit(async (connection, state) => {
    assertValid(validateNetWorth(netWorth) ?? validateTargetPct(defaultTargetPct));
    const createdAt = store.services.clock.getNow().toISOString();
    const settings: Settings = {
      currency,
      defaultTargetPct,
      insightMode: "beginner",
      allocation: "balanced",
      withdrawalRatePct: new Decimal(DEFAULT_WITHDRAWAL_RATE_PCT),
      createdAt,
    };
    await upsertSettings(connection, settings);
    const snapshot = await insertSnapshot(connection, { amount: netWorth, recordedAt: createdAt });
    return { settings, snapshots: [...state.snapshots, snapshot] };
  });
}

export function saveSettings(
  store: Store,
  changes: Partial<Omit<Settings, "createdAt">>,
): Promise<void> {
  return store.commit(async (connection, state) => {
    const settings = { ...getSettings(state), ...changes };
    assertValid(validateTargetPct(settings.defaultTargetPct));
    await upsertSettings(connection, settings);
    return { settings };
  });
}

export function savePreferences(store: Store, changes: Partial<Preferences>): Promise<void> {
  return store.commit(async (connection, state) => {
    const preferences = { ...state.preferences, ...changes };
    await updatePreferences(connection, preferences);
    return { preferences };
  });
}
