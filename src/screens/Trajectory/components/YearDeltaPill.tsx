import type { ReactElement } from "react";

import { Pill } from "../../../components/common";
import type { ColorName } from "../../../theme/palettes";
import { MINUS_SIGN } from "../../../utils/amountFormatter";
import { formatCount } from "../../../utils/formatCount";

function describeYearDelta(yearDelta: number | null): { label: string; color: ColorName } {
  if (yearDelta === null) return { label: "n/a", color: "muted" };
  const years = formatCount(Math.abs(yearDelta), "yr");
  if (yearDelta === 0) return { label: years, color: "muted" };
  return yearDelta < 0
    ? { label: MINUS_SIGN + years, color: "positive" }
    : { label: `+${years}`, color: "negative" };
}

export function YearDeltaPill({ yearDelta }: { yearDelta: number | null }): ReactElement {
  return <Pill testID="year-delta" size="large" {...describeYearDelta(yearDelta)} />;
}
