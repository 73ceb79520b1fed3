import type { ReactElement } from "react";

import { Banner } from "../../../components/common";
import { formatCount } from "../../../utils/formatCount";

/** `reasons` has one element for each row that was left out. */
export function OmittedRowsSummary({
  reasons,
}: {
  reasons: readonly string[];
}): ReactElement | null {
  if (reasons.length === 0) return null;
  const rowCounts = new Map<string, number>();
  for (const reason of reasons) rowCounts.set(reason, (rowCounts.get(reason) ?? 0) + 1);
  const lines = Array.from(rowCounts, ([reason, rowCount]) => `${reason}: ${rowCount}`);
  return (
    <Banner
      variant="info"
      message={[`${formatCount(reasons.length, "row")} left out`, ...lines].join("\n")}
    />
  );
}
