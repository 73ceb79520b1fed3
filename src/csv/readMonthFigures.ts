import type Decimal from "decimal.js";

import { createCellProblem, quoteCell, type RowProblem } from "./csvProblems";
import type { ColumnMapping, CsvAnswers, CsvColumn, CsvQuestion } from "./csvResult";
import { type CsvRow, getCell } from "./csvRow";
import { isKeeprateExport, type MonthlyRole } from "./monthlySchema";
import { orientAmounts } from "./orientAmounts";
import { getRequiredIndex } from "./parseCsv";
import { parseCsvAmount } from "./parseCsvAmount";
import { type AmountColumn, readAmountColumns } from "./readAmountColumns";
import type { CsvTable } from "./readCsvTable";
import { getAmountSign } from "../domain/money";
import { validateTargetPct, type ValidationMessage } from "../domain/validation";

interface SourceColumn {
  readonly rows: readonly CsvRow[];
  readonly index: number;
  readonly column: CsvColumn;
}

type CellValidator = (value: Decimal | null, cell: string) => ValidationMessage;

const SCALE_QUESTION_KEY = "targetScale";
const PERCENT_SIGN = /^[%\uFF05]|[%\uFF05]$/;

function validateColumn(
  amounts: AmountColumn,
  { rows, index, column }: SourceColumn,
  validateCell: CellValidator,
): AmountColumn {
  const problems = rows.flatMap((row, rowIndex): RowProblem[] => {
    const message = validateCell(amounts.values[rowIndex], getCell(row, index));
    return message === null ? [] : [createCellProblem(row.rowNumber, column, message)];
  });
  // A provisional value can be out of range only because its question is unanswered.
  return amounts.question
    ? amounts
    : { ...amounts, problems: problems.concat(amounts.problems ?? []) };
}

function createAmountValidator(negativeDescription: string): CellValidator {
  return (value, cell) => {
    if (cell === "") return "the cell is empty. Enter 0 if there was none.";
    const isNegative = value !== null && value.isNegative() && getAmountSign(value) < 0;
    return isNegative ? `${quoteCell(cell)} ${negativeDescription}` : null;
  };
}

function validateTargetCell(value: Decimal | null, cell: string): ValidationMessage {
  const message = value && validateTargetPct(value);
  return message && `${quoteCell(cell)} is out of range. ${message}`;
}

function createScaleQuestion(row: CsvRow, cell: string, value: Decimal): CsvQuestion {
  return {
    key: SCALE_QUESTION_KEY,
    prompt: `What does the target ${quoteCell(cell)} in row ${row.rowNumber} mean?`,
    options: [
      { value: "fraction", label: `${value.times(100).toDecimalPlaces(2).toFixed()}%` },
      { value: "percent", label: `${value.toDecimalPlaces(2).toFixed()}%` },
    ],
  };
}

/** Asks whether 0.4 means 40% when every target without a percent sign is at most 1. */
function scaleTargets(
  targets: AmountColumn,
  { rows, index }: SourceColumn,
  answer: string | undefined,
): AmountColumn {
  const bareValues = targets.values.map((value, rowIndex) =>
    PERCENT_SIGN.test(getCell(rows[rowIndex], index)) ? null : value,
  );
  const example = bareValues.find((value) => value?.greaterThan(0));
  const isPercent = answer === "percent" || bareValues.some((value) => value?.greaterThan(1));
  if (!example || isPercent || targets.question) return targets;

  if (answer === "fraction") {
    const values = targets.values.map(
      (value, rowIndex) => bareValues[rowIndex]?.times(100) ?? value,
    );
    return { ...targets, values };
  }
  const row = rows[bareValues.indexOf(example)];
  return { ...targets, question: createScaleQuestion(row, getCell(row, index), example) };
}

/** Reads the unrounded income, spending (positive) and target (in percent) of each of `rows`. */
export function readMonthFigures(
  table: CsvTable,
  rows: readonly CsvRow[],
  mapping: ColumnMapping<MonthlyRole>,
  answers: CsvAnswers,
): Record<"income" | "spent" | "target", AmountColumn> {
  function getSource(role: MonthlyRole): SourceColumn {
    const index = getRequiredIndex(mapping, role);
    return { rows, index, column: table.columns[index] };
  }

  const [income, spent, target] = readAmountColumns(
    rows,
    table.columns,
    [
      { columnIndex: mapping.income },
      { columnIndex: mapping.spent },
      {
        columnIndex: mapping.target,
        parseCell: (cell) => parseCsvAmount(cell.replace(PERCENT_SIGN, "")),
      },
    ],
    answers,
  );
  const scale = isKeeprateExport(table) ? "percent" : answers[SCALE_QUESTION_KEY];
  return {
    income: validateColumn(
      income,
      getSource("income"),
      createAmountValidator("is negative. Enter 0 if you earned nothing."),
    ),
    spent: validateColumn(
      { ...spent, values: orientAmounts(spent.values) },
      getSource("spent"),
      createAmountValidator("has the opposite sign to the other months."),
    ),
    target:
      mapping.target === undefined
        ? target
        : validateColumn(
            scaleTargets(target, getSource("target"), scale),
            getSource("target"),
            validateTargetCell,
          ),
  };
}
