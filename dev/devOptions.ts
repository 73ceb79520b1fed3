import { DATASET_NAMES, type DatasetName } from "./datasets";
import { PURCHASE_OUTCOMES } from "./fakePurchaseService";
import type { Appearance } from "../src/domain/preferences";

/** "unavailable" is a device that cannot sell Pro. */
export const PURCHASE_OPTIONS = [...PURCHASE_OUTCOMES, "unavailable"] as const;
const APPEARANCES: readonly Appearance[] = ["dark", "light", "system"];

export interface DevOptions {
  /** Replaces the stored data. */
  readonly dataset?: DatasetName;
  /** Stores the Pro entitlement. */
  readonly pro: boolean;
  /** A local date, such as "2027-01-09". */
  readonly today?: string;
  /** Stores the appearance preference. */
  readonly appearance?: Appearance;
  readonly purchase: (typeof PURCHASE_OPTIONS)[number];
  readonly storeDelayMs: number;
  readonly failOpen: boolean;
  readonly failWrites: boolean;
}

export const DEFAULT_OPTIONS: DevOptions = {
  pro: false,
  purchase: "succeed",
  storeDelayMs: 600,
  failOpen: false,
  failWrites: false,
};

/** Reads the browser's query string, and removes the options that a reload must not apply again. */
export function consumeQueryOptions(): DevOptions {
  const url = new URL(window.location.href);
  const query = url.searchParams;
  const options: DevOptions = {
    dataset: DATASET_NAMES.find((name) => name === query.get("dataset")),
    pro: query.get("pro") === "1",
    today: query.get("today") ?? undefined,
    appearance: APPEARANCES.find((name) => name === query.get("appearance")),
    purchase: PURCHASE_OPTIONS.find((name) => name === query.get("purchase")) ?? "succeed",
    storeDelayMs: Number(query.get("storeDelay") ?? DEFAULT_OPTIONS.storeDelayMs),
    failOpen: query.get("failOpen") === "1",
    failWrites: query.get("failWrites") === "1",
  };
  query.delete("dataset");
  query.delete("pro");
  query.delete("appearance");
  window.history.replaceState(null, "", url);
  return options;
}
