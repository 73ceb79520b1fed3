import { DATASET_NAMES, type DatasetName } from "./datasets";
import { PURCHASE_OUTCOMES, type PurchaseOutcome } from "./fakePurchaseService";

export interface DevOptions {
  /** Replaces the stored data. */
  readonly dataset?: DatasetName;
  /** Stores the Pro entitlement. */
  readonly pro: boolean;
  /** A local date, such as "2027-01-09". */
  readonly today?: string;
  readonly purchase: PurchaseOutcome;
  readonly failWrites: boolean;
}

export const DEFAULT_OPTIONS: DevOptions = { pro: false, purchase: "succeed", failWrites: false };

/** Reads the browser's query string, and removes the options that a reload must not apply again. */
export function consumeQueryOptions(): DevOptions {
  const url = new URL(window.location.href);
  const query = url.searchParams;
  const options: DevOptions = {
    dataset: DATASET_NAMES.find((name) => name === query.get("dataset")),
    pro: query.get("pro") === "1",
    today: query.get("today") ?? undefined,
    purchase: PURCHASE_OUTCOMES.find((name) => name === query.get("purchase")) ?? "succeed",
    failWrites: query.get("failWrites") === "1",
  };
  query.delete("dataset");
  query.delete("pro");
  window.history.replaceState(null, "", url);
  return options;
}
