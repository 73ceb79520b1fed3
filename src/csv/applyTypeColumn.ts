import type Decimal from "decimal.js";

import { type ColumnResult, quoteCell } from "./csvProblems";
import type { CsvAnswers, CsvQuestion } from "./csvResult";
import { type CsvRow, getCell } from "./csvRow";
import { findMajoritySign } from "./orientAmounts";
import type { Direction } from "./parseCsvAmount";

/** A column with more unknown values than this holds categories, not directions. */
const MAX_QUESTION_COUNT = 12;
/** "Payment" and "Transfer" are absent, because their direction depends on the account. */
const DEBIT_TYPE =
  /^(?:debit|dr|d|dbit|expenses?|spend|spending|out|outflow|withdrawal|purchase|sale|fee|charge|direct[ _]debit)$/;
const CREDIT_TYPE = /^(?:credit|cr|c|crdt|income|in|inflow|deposit|refund|return|salary)$/;

function getKnownDirection(type: string): Direction | undefined {
  if (DEBIT_TYPE.test(type)) return "debit";
  return CREDIT_TYPE.test(type) ? "credit" : undefined;
}

function getQuestionKey(type: string): string {
  return `type:${type}`;
}

function createQuestion(row: CsvRow, typeIndex: number): CsvQuestion {
  const cell = getCell(row, typeIndex);
  const subject = cell === "" ? "rows with no type" : `rows marked ${quoteCell(cell)}`;
  return {
    key: getQuestionKey(cell.toLowerCase()),
    prompt: `Are ${subject}, such as row ${row.rowNumber}, money out or money in?`,
    options: [
      { value: "debit", label: "Money out" },
      { value: "credit", label: "Money in" },
    ],
  };
}

/**
 * Signs `amounts` by the type column, outflows negative. Returns null when that column does not
 * decide the direction: the amounts are already signed, or its values are categories.
 */
export function applyTypeColumn(
  rows: readonly CsvRow[],
  amounts: readonly Decimal[],
  typeIndex: number,
  answers: CsvAnswers,
): ColumnResult<Decimal> | null {
  const types = rows.map((row) => getCell(row, typeIndex).toLowerCase());
  const directions = new Map([...new Set(types)].map((type) => [type, getKnownDirection(type)]));
  // Card statements mark their credits and leave the type of a purchase empty.
  if (directions.size === 2 && directions.has("") && directions.has("cr"))
    directions.set("", "debit");

  const debits = amounts.filter((_, index) => directions.get(types[index]) === "debit");
  const isSigned = amounts.some((amount) => amount.isNegative()) && findMajoritySign(debits) <= 0;
  const unknownTypes = [...directions.keys()].filter((type) => !directions.get(type));
  if (isSigned || unknownTypes.length > MAX_QUESTION_COUNT) return null;

  const values = amounts.map((amount, index) => {
    const knownDirection = directions.get(types[index]);
    // A negative amount among positive debits is a refund.
    if (knownDirection === "debit") return amount.negated();
    const direction = knownDirection ?? answers[getQuestionKey(types[index])];
    return direction === "debit" ? amount.abs().negated() : amount.abs();
  });
  const unansweredType = unknownTypes.find(
    (type) => !["debit", "credit"].includes(answers[getQuestionKey(type)]),
  );
  if (unansweredType === undefined) return { values };
  return { values, question: createQuestion(rows[types.indexOf(unansweredType)], typeIndex) };
}
