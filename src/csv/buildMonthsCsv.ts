import { roundAmount } from "../domain/money";
import type { LockedMonth } from "../domain/month";

export const EXPORT_HEADER = "year,month,income,target_pct,spent,actual_rate,flex_delta,flex_fund";

function buildRow(month: LockedMonth): string {
  const figures = [
    month.income,
    month.targetPct,
    month.spent,
    month.ratePct,
    month.flexDelta,
    month.flexFund,
  ];
  // Rounding first keeps toFixed from writing "-0.00".
  return [month.year, month.month, ...figures.map((figure) => roundAmount(figure).toFixed(2))].join(
    ",",
  );
}

/** Every cell is a plain number, so nothing needs quoting. */
export function buildMonthsCsv(lockedMonths: readonly LockedMonth[]): string {
  return `${[EXPORT_HEADER, ...lockedMonths.map(buildRow)].join("\n")}\n`;
}
