import type { ReactElement } from "react";

import { Banner, LoadingState } from "../../components/common";
import type { SpendEntry } from "../../domain/month";
import type { AsyncValue } from "../../hooks/useAsyncValue";

/** The loading or error state of `useMonthEntries`; nothing once the entries have loaded. */
export function EntriesLoadStatus({
  entries,
}: {
  entries: AsyncValue<SpendEntry[]>;
}): ReactElement | null {
  if (entries.status === "loaded") return null;
  if (entries.status === "loading") return <LoadingState message="Loading spending…" />;
  return (
    <Banner
      variant="error"
      message="Could not load this month's spending."
      action={{ label: "Retry", onPress: entries.retry }}
    />
  );
}
