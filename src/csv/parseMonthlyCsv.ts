import type Decimal from "decimal.js";

import { checkSplitAmounts } from "./checkSplitAmounts";
import { findFailure, sortByRowNumber } from "./csvProblems";
import type {
  ColumnMapping,
  CsvAnswers,
  CsvFailure,
  CsvOverrides,
  CsvResult,
  ParsedCsv,
} from "./csvResult";
import type { CsvRow } from "./csvRow";
import { findMisalignedRows } from "./findMisalignedRows";
import { MONTHLY_SCHEMA, type MonthlyRole } from "./monthlySchema";
import { findSequenceProblems, scoreMonthSequence } from "./monthSequence";
import { parseCsv } from "./parseCsv";
import type { CsvTable } from "./readCsvTable";
import { readDateColumn } from "./readDateColumn";
import { readMonthFigures } from "./readMonthFigures";
import { selectMonthRows } from "./selectMonthRows";
import { trimUnfilledMonths } from "./trimUnfilledMonths";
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

export interface MonthlyContent {
  /** At least one month, consecutive and in calendar order. */
  readonly months: readonly CsvMonth[];
}

export type MonthlyCsvOverrides = CsvOverrides<MonthlyRole>;
export type MonthlyCsvResult = CsvResult<MonthlyRole, MonthlyContent>;

const NO_MONTHS_MESSAGE =
  "No row has a month with its income and spending. Check that the right columns are chosen.";

function sortByMonth(
  rows: readonly CsvRow[],
  dates: readonly (YearMonth | null)[],
): (CsvRow & YearMonth)[] {
  return rows
    .flatMap(({ rowNumber, cells }, index) => {
      const date = dates[index];
      return date ? [{ rowNumber, cells, year: date.year, month: date.month }] : [];
    })
    .sort(
      (first, second) => countMonthsBetween(second, first) || first.rowNumber - second.rowNumber,
    );
}

/** `abs` removes the sign of a negative zero. */
function roundFigure(figure: Decimal): Decimal {
  return roundAmount(figure.isNegative() ? figure.abs() : figure);
}

function parseMonths(
  table: CsvTable,
  mapping: ColumnMapping<MonthlyRole>,
  answers: CsvAnswers,
): ParsedCsv<MonthlyContent> | CsvFailure {
  const selection = selectMonthRows(table.rows, mapping);
  const misalignedRows = findMisalignedRows(selection.rows, table.expectedCellCount);
  const dates = readDateColumn(selection.rows, table.columns, answers, scoreMonthSequence);
  const { rows, skippedRows } = trimUnfilledMonths(
    sortByMonth(selection.rows, dates.values),
    mapping,
  );
  const figures = readMonthFigures(table, rows, mapping, answers);
  const failure =
    findFailure([{ problems: misalignedRows }]) ??
    findFailure([
      checkSplitAmounts(table, selection.rows, [mapping.income, mapping.spent], answers),
    ]) ??
    findFailure([dates, figures.income, figures.spent, figures.target]) ??
    findFailure([{ problems: findSequenceProblems(rows) }]);
  if (failure) return failure;
  if (rows.length === 0) return { status: "invalid", problems: [NO_MONTHS_MESSAGE] };

  const months = rows.flatMap(({ year, month, rowNumber }, index) => {
    const income = figures.income.values[index];
    const spent = figures.spent.values[index];
    const targetPct = figures.target.values[index];
    if (!income || !spent) return [];
    return {
      year,
      month,
      income: roundFigure(income),
      spent: roundFigure(spent),
      targetPct: targetPct && roundFigure(targetPct),
      rowNumber,
    };
  });
  return {
    status: "parsed",
    months,
    skippedRows: sortByRowNumber([...selection.skippedRows, ...skippedRows]),
  };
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
