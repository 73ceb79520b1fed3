import { EXPORT_HEADER } from "./buildMonthsCsv";
import type { ColumnMapping } from "./csvResult";
import { FIGURE_HEADERS, findFigureColumns } from "./findFigureColumns";
import { findBestColumns, getHeaderKey, rankHeaders } from "./matchHeaders";
import type { ColumnCandidates, CsvSchema } from "./parseCsv";
import { isDate } from "./parseCsvDate";
import type { CsvTable } from "./readCsvTable";
import type { ValidationMessage } from "../domain/validation";

/** With a "year" column, "date" holds the month number or name. */
export type MonthlyRole = "date" | "year" | "income" | "spent" | "target";

/** In display order. */
export const MONTHLY_ROLE_LABELS: Readonly<Record<MonthlyRole, string>> = {
  date: "Month",
  year: "Year",
  income: "Income",
  spent: "Spending",
  target: "Target",
};

const ROW_NAME_SEARCH_COUNT = 200;
const REQUIRED_ROLES: readonly MonthlyRole[] = ["date", "income", "spent"];

const ROLE_HEADERS = {
  date: rankHeaders(
    "month, months, year month, month year, month and year, yyyy mm",
    "date, dates, period, month ending, month end, month start, month starting, month of",
    "month name, period ending, period end, end date, as of",
    "month number, month no, mo, mth, period start, start date",
  ),
  year: rankHeaders("year, yr, yyyy, calendar year"),
  ...FIGURE_HEADERS,
};

const EXPORT_HEADER_KEY = getHeaderKey(EXPORT_HEADER);

export function isKeeprateExport({ headerKeys }: CsvTable): boolean {
  return headerKeys.join("") === EXPORT_HEADER_KEY;
}

/** Without a year column, a column of full dates wins over one of month names or numbers. */
function findDateColumns({ headerKeys, columns }: CsvTable, hasYearColumn: boolean): number[] {
  const fullDateKeys = headerKeys.map((key, index) => (isDate(columns[index].example) ? key : ""));
  const indexes = hasYearColumn ? [] : findBestColumns(fullDateKeys, ROLE_HEADERS.date);
  return indexes.length > 0 ? indexes : findBestColumns(headerKeys, ROLE_HEADERS.date);
}

function findCandidates(table: CsvTable): ColumnCandidates<MonthlyRole> {
  const year = findBestColumns(table.headerKeys, ROLE_HEADERS.year);
  return {
    date: findDateColumns(table, year.length > 0),
    year,
    ...findFigureColumns(table),
  };
}

/** Whether income and spending name rows, as in a sheet with one column for each month. */
function isTransposed({ rows }: CsvTable): boolean {
  const keys = rows.slice(0, ROW_NAME_SEARCH_COUNT).map(({ cells }) => getHeaderKey(cells[0]));
  return [ROLE_HEADERS.income, ROLE_HEADERS.spent].every((ranks) =>
    keys.some((key) => ranks.has(key)),
  );
}

function validateMapping(mapping: ColumnMapping<MonthlyRole>, table: CsvTable): ValidationMessage {
  const labels = REQUIRED_ROLES.filter((role) => mapping[role] === undefined).map((role) =>
    MONTHLY_ROLE_LABELS[role].toLowerCase(),
  );
  if (labels.length === 0) return null;
  if (isTransposed(table)) {
    return "This file has a column for each month, and Keeprate needs a row for each month. Paste the table into a new sheet with Transpose, then save that sheet.";
  }
  if (labels.length === 1) return `Choose the ${labels[0]} column.`;
  return `Choose the ${labels.slice(0, -1).join(", ")} and ${labels.at(-1)} columns.`;
}

export const MONTHLY_SCHEMA: CsvSchema<MonthlyRole> = {
  roleLabels: MONTHLY_ROLE_LABELS,
  roleHeaders: ROLE_HEADERS,
  ambiguityInstructions: {
    income: "Keeprate needs one column with your total income. Choose it, or add it to the file.",
    spent: "Keeprate needs one column with your total spending. Choose it, or add it to the file.",
  },
  findCandidates,
  validateMapping,
};
