import type { ReactElement } from "react";

import { getSignIcon } from "./getSignIcon";
import { Pill } from "../../components/common";
import type { MonthTotals } from "../../domain/month";
import { calculateFlexDelta } from "../../domain/monthFigures";
import { useNumberFormatter } from "../../formatting/FormatterProvider";
import { describeTargetGap } from "../../utils/describeTargetGap";

/** For a hero card. `totals.income` must be above 0. */
export function TargetGapPill({ totals }: { totals: MonthTotals }): ReactElement {
  const numberFormatter = useNumberFormatter();
  return (
    <Pill
      color="heroText"
      icon={getSignIcon(calculateFlexDelta(totals))}
      label={describeTargetGap(totals, numberFormatter)}
    />
  );
}
