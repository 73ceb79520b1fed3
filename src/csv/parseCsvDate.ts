import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { MONTHS_PER_YEAR, type YearMonth } from "../domain/yearMonth";
import { formatMonthName, formatShortMonthName } from "../utils/formatDate";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface CsvDate extends YearMonth {
  /** Null when the cell names only a month. */
  readonly day: number | null;
}

/** The date under each field order; null where the text is not a date under it. */
export type DateCandidates = Readonly<Record<DateOrder, CsvDate | null>>;

export const NO_DATE = createUnambiguousDate(null);

const MAX_DATE_LENGTH = 64;
const MIN_DAYS_PER_MONTH = 28;
/** Two-digit years from this value up are in the 1900s. */
const CENTURY_PIVOT = 70;
const TIME_SUFFIX = /(?:t|,? +(?:at )?)\d{1,2}:\d\d[\d:.]* ?(?:[ap]m)? ?[a-z]{0,4}(?:[-+][\d:]+)?$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;
const DATE_CHARACTERS = /^[a-z\d\s,.'’][-a-z\d\s/.,'’_\u2010-\u2013年月日]*$/;
const FIELD = /\d+|[a-z]+/g;

const MONTH_NUMBERS = new Map<string, number>([["sept", 9]]);
for (let month = 1; month <= MONTHS_PER_YEAR; month += 1) {
  MONTH_NUMBERS.set(formatMonthName(month).toLowerCase(), month);
  MONTH_NUMBERS.set(formatShortMonthName(month).toLowerCase(), month);
  MONTH_NUMBERS.set(String(month), month);
  MONTH_NUMBERS.set(String(month).padStart(2, "0"), month);
}

export function createUnambiguousDate(date: CsvDate | null): DateCandidates {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** Returns the date under the first order that has one, or null. */
export function findAnyDate(candidates: DateCandidates): CsvDate | null {
  return candidates.dayFirst ?? candidates.monthFirst ?? candidates.yearFirst;
}

/** Removes an abbreviation point, or the zero fraction of an integer stored as "3.0". */
function normalizeField(cell: string): string {
  return cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[.,]0{0,2}$/, "");
}

/** Parses a cell that holds only a month number or an English month name. */
export function parseMonthCell(cell: string): number | null {
  return MONTH_NUMBERS.get(normalizeField(cell)) ?? null;
}

/** Parses a cell that holds only a year, which a number format may have grouped as "2,025". */
export function parseYearCell(cell: string): number | null {
  return parseYear(normalizeField(cell).replace(/^(\d)[., ](?=\d{3}$)/, "$1"));
}

function parseYear(field: string): number | null {
  if (!/^(?:[1-9]\d)?\d\d$/.test(field)) return null;
  const year = Number(field);
  if (field.length === 4) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function createDate(yearField: string, monthField: string, dayField?: string): CsvDate | null {
  const year = parseYear(yearField);
  const month = MONTH_NUMBERS.get(monthField);
  if (year === null || month === undefined) return null;
  if (dayField === undefined) return { year, month, day: null };

  const day = Number(dayField);
  const isDayValid =
    day >= 1 && (day <= MIN_DAYS_PER_MONTH || day <= getDaysInMonth(new Date(year, month - 1, 15)));
  return isDayValid ? { year, month, day } : null;
}

function isFullYear(field: string): boolean {
  return /^\d{4}$/.test(field);
}

function isWord(field: string): boolean {
  return /^[a-z]/.test(field);
}

function parseCompactDate(digits: string): DateCandidates {
  if (!/^\d{6}(?:\d\d)?$/.test(digits)) return NO_DATE;
  const date = createDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6) || undefined);
  // Without the century check, the YYMMDD date "250301" would be January 2503.
  if (digits.length === 6) return /^(?:19|20)/.test(digits) ? createUnambiguousDate(date) : NO_DATE;
  if (date !== null) return createUnambiguousDate(date);
  const match = /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(digits);
  return match ? parseThreeFields(match.slice(1)) : NO_DATE;
}

function parseTwoFields([first, second]: readonly string[], text: string): DateCandidates {
  if (isFullYear(first)) return createUnambiguousDate(createDate(first, second));
  // "Mar 01" is far more often the first of a month without its year than March 2001.
  if (/^[a-z.]+ 01$/.test(text)) return NO_DATE;
  const date = createDate(second, first);
  if (isFullYear(second) || isWord(first)) return createUnambiguousDate(date);
  // "25-Mar" has no year, and "12.25" is an amount.
  if (!/^\d+[-/]\d+$/.test(text)) return NO_DATE;
  return { dayFirst: date, monthFirst: date, yearFirst: createDate(first, second) };
}

function parseThreeFields([first, second, third]: readonly string[]): DateCandidates {
  if (isFullYear(first)) return createUnambiguousDate(createDate(first, second, third));
  if (isWord(first)) return createUnambiguousDate(createDate(third, first, second));
  if (isWord(second)) return createUnambiguousDate(createDate(third, second, first));
  return {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: isFullYear(third) ? null : createDate(first, second, third),
  };
}

/** Parses a date or a month with its year. A time and its zone are ignored. */
export function parseCsvDate(cell: string): DateCandidates {
  if (cell.length > MAX_DATE_LENGTH) return NO_DATE;
  const text = cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(TIME_SUFFIX, "")
    .replace(WEEKDAY_PREFIX, "")
    .replace(ORDINAL_SUFFIX, "$1");
  const fields = DATE_CHARACTERS.test(text) ? (text.match(FIELD) ?? []) : [];
  if (fields.length === 1) return parseCompactDate(text);
  if (fields.length === 2) return parseTwoFields(fields, text);
  return fields.length === 3 ? parseThreeFields(fields) : NO_DATE;
}

export function isDate(cell: string): boolean {
  return findAnyDate(parseCsvDate(cell)) !== null;
}
