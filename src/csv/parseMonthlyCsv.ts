import type Decimal from "decimal.js";

import { findFailure } from "./csvProblems";
import type {
  ColumnMapping,
  CsvAnswers,
  CsvFailure,
  CsvOverrides,
  CsvResult,
  ParsedCsv,
} from "./csvResult";
import { findMisalignedRows } from "./findMisalignedRows";
import { MONTHLY_SCHEMA, type MonthlyRole } from "./monthlySchema";
import { findSequenceProblems, scoreMonthSequence } from "./monthSequence";
import { parseCsv } from "./parseCsv";
import type { CsvTable } from "./readCsvTable";
import { readDateColumn } from "./readDateColumn";
import { readMonthFigures } from "./readMonthFigures";
import { selectMonthRows } from "./selectMonthRows";
import { roundAmount } from "../domain/money";
import { countMonthsBetween, type YearMonth } from "../domain/yearMonth";

export { MONTHLY_ROLE_LABELS, type MonthlyRole } from "./monthlySchema";

export interface CsvMonth extends YearMonth {
  /** Rounded to 2 places and never negative, as is `spent`. */
  readonly income: Decimal;
  readonly spent: Decimal;
  /** In percent; null when the file has no target for this month. */
  readonly targetPct: Decimal | null;
  readonly rowNumber: number;
}

interface MonthlyContent {
  /** At least one month, consecutive and in calendar order. */
  readonly months: readonly CsvMonth[];
}

export type MonthlyCsvOverrides = CsvOverrides<MonthlyRole>;
export type MonthlyCsvResult = CsvResult<MonthlyRole, MonthlyContent>;

const NO_MONTHS_MESSAGE =
  "No row has a month with its income and spending. Check that the right columns are chosen.";

function parseMonths(
  table: CsvTable,
  mapping: ColumnMapping<MonthlyRole>,
  answers: CsvAnswers,
): ParsedCsv<MonthlyContent> | CsvFailure {
  const { rows, skippedRows } = selectMonthRows(table.rows, mapping);
  if (rows.length === 0) return { status: "invalid", problems: [NO_MONTHS_MESSAGE] };

  const dates = readDateColumn(rows, table.columns, answers, scoreMonthSequence);
  const figures = readMonthFigures(table, rows, mapping, answers);
  const failure =
    findFailure([{ problems: findMisalignedRows(rows, table.expectedCellCount) }]) ??
    findFailure([dates, figures.income, figures.spent, figures.target]);
  if (failure) return failure;

  const months = rows.flatMap(({ rowNumber }, index): CsvMonth[] => {
    const date = dates.values[index];
    const income = figures.income.values[index];
    const spent = figures.spent.values[index];
    const targetPct = figures.target.values[index];
    if (!date || !income || !spent) return [];
    // `abs` removes the sign of a negative zero.
    return [
      {
        year: date.year,
        month: date.month,
        income: roundAmount(income).abs(),
        spent: roundAmount(spent).abs(),
        targetPct: targetPct && roundAmount(targetPct),
        rowNumber,
      },
    ];
  });
  months.sort(
    (first, second) => countMonthsBetween(second, first) || first.rowNumber - second.rowNumber,
  );
  const sequenceFailure = findFailure([{ problems: findSequenceProblems(months) }]);
  return sequenceFailure ?? { status: "parsed", months, skippedRows };
}

/** Parses a CSV with one row for each month. Never throws. */
export function parseMonthlyCsv(
  text: string,
  overrides: MonthlyCsvOverrides = {},
): MonthlyCsvResult {
  return parseCsv<MonthlyRole, MonthlyContent>(
    text,
    MONTHLY_SCHEMA,
    overrides.mapping,
    (table, mapping) => parseMonths(table, mapping, overrides.answers ?? {}),
  );
}
