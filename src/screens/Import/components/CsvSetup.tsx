import type { ReactElement } from "react";

import { ColumnMappingRows } from "./ColumnMappingRows";
import { QuestionCard } from "./QuestionCard";
import { Banner, ListGroup } from "../../../components/common";
import { PickedFileRow } from "../../shared/PickedFileRow";
import type { CsvPreview } from "../hooks/useCsvImport";

interface CsvSetupProps<Role extends string> {
  preview: CsvPreview<Role, unknown>;
  roleLabels: Readonly<Record<Role, string>>;
}

/** How the file is being read: its problems, its columns and the questions that it raised. */
export function CsvSetup<Role extends string>({
  preview,
  roleLabels,
}: CsvSetupProps<Role>): ReactElement {
  const { result, answeredQuestions, overrides } = preview;
  const questions =
    result.status === "needsAnswer" ? [...answeredQuestions, result.question] : answeredQuestions;
  return (
    <>
      {result.status === "needsColumns" && <Banner variant="warning" message={result.message} />}
      {result.status === "invalid" && (
        <Banner variant="error" message={result.problems.join("\n")} />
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
