import type { ReactElement } from "react";

import { ChoiceRow, ListGroup, Sheet, Text } from "../../components/common";
import { useAsyncAction } from "../../hooks/useAsyncAction";

interface OptionSheetProps<Value extends string> {
  title: string;
  message?: string;
  /** The label of each value, in display order. */
  labels: Readonly<Record<Value, string>>;
  describeOption?(value: Value): string;
  value: Value;
  onSave(value: Value): Promise<void>;
  onClose(): void;
}

/** Saves the tapped option, and closes once the write has succeeded. */
export function OptionSheet<Value extends string>({
  title,
  message,
  labels,
  describeOption,
  value,
  onSave,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { errorMessage, runAction } = useAsyncAction();
  return (
    <Sheet title={title} errorMessage={errorMessage} onClose={onClose}>
      {message !== undefined && (
        <Text variant="caption" color="muted">
          {message}
        </Text>
      )}
      <ListGroup>
        {(Object.keys(labels) as Value[]).map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            title={labels[option]}
            subtitle={describeOption?.(option)}
            isChecked={option === value}
            onPress={() => runAction(() => onSave(option).then(onClose))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
