import type { ReactElement } from "react";

import { ColumnMappingRows } from "./ColumnMappingRows";
import { QuestionCard } from "./QuestionCard";
import { Banner, ListGroup } from "../../../components/common";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { savePreferences } from "../../../store/settingsActions";
import { useStore } from "../../../store/StoreContext";
import { HIDDEN_AMOUNT } from "../../../utils/amountFormatter";
import { PickedFileRow } from "../../shared/PickedFileRow";
import type { CsvPreview } from "../hooks/useCsvImport";

interface CsvSetupProps<Role extends string> {
  preview: CsvPreview<Role, unknown>;
  roleLabels: Readonly<Record<Role, string>>;
}

const QUOTED_NUMBER = /“[^“”\d]*\d[^“”]*”/g;

/** A problem quotes raw cells, which do not pass through the amount formatter. */
function formatProblems(problems: readonly string[], areAmountsHidden: boolean): string {
  const text = problems.join("\n");
  return areAmountsHidden ? text.replace(QUOTED_NUMBER, HIDDEN_AMOUNT) : text;
}

/** How the file is being read: its problems, its columns and the questions that it raised. */
export function CsvSetup<Role extends string>({
  preview,
  roleLabels,
}: CsvSetupProps<Role>): ReactElement {
  const store = useStore();
  const { isHidden } = useAmountFormatter();
  const { errorMessage, runAction } = useAsyncAction();
  const { result, answeredQuestions, overrides } = preview;
  const questions =
    result.status === "needsAnswer" ? [...answeredQuestions, result.question] : answeredQuestions;
  return (
    <>
      {result.status === "needsColumns" && <Banner variant="warning" message={result.message} />}
      {result.status === "invalid" && (
        <Banner variant="error" message={formatProblems(result.problems, isHidden)} />
      )}
      {isHidden && (
        <Banner
          variant="info"
          message={errorMessage ?? "Amounts are hidden. Show them to check this file."}
          action={{
            label: "Show",
            onPress: () => runAction(() => savePreferences(store, { areAmountsHidden: false })),
          }}
        />
      )}
      <ListGroup>
        <PickedFileRow fileName={preview.file.name} picker={preview.picker} />
        <ColumnMappingRows
          layout={result.layout}
          roleLabels={roleLabels}
          isInitiallyExpanded={
            result.status === "needsColumns" ||
            result.status === "invalid" ||
            overrides.mapping !== undefined
          }
          onChange={preview.setMapping}
        />
      </ListGroup>
      {questions.map((question, index) => (
        <QuestionCard
          key={index}
          question={question}
          answer={overrides.answers?.[question.key]}
          onAnswer={(value) => preview.answerQuestion(question, value)}
        />
      ))}
    </>
  );
}
