import type { ReactElement } from "react";

import { ChoiceRow, ListGroup, ListRow } from "../../../components/common";
import type { CsvQuestion } from "../../../csv/csvResult";

interface QuestionCardProps {
  question: CsvQuestion;
  answer: string | undefined;
  onAnswer(value: string): void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactElement {
  return (
    <ListGroup>
      <ListRow icon="help-outline" iconColor="amber" title={question.prompt} />
      {question.options.map(({ value, label }) => (
        <ChoiceRow
          key={value}
          role="radio"
          title={label}
          titleColor="secondary"
          isChecked={value === answer}
          onPress={() => onAnswer(value)}
        />
      ))}
    </ListGroup>
  );
}
