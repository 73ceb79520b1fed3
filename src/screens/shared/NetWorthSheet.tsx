import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { NetWorthFields } from "./NetWorthFields";
import { useNetWorthForm } from "./useNetWorthForm";
import { Button, Sheet, Text } from "../../components/common";
import { useAmountFormatter } from "../../formatting/FormatterProvider";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { recordNetWorth } from "../../store/netWorthActions";
import { getLatestSnapshot } from "../../store/selectors";
import { useStore, useStoreState } from "../../store/StoreContext";
import { formatDay } from "../../utils/formatDate";

export function NetWorthSheet({ onClose }: { onClose(): void }): ReactElement {
  const store = useStore();
  const snapshot = useStoreState(getLatestSnapshot);
  const today = useStoreState((state) => state.today);
  const { formatAmount } = useAmountFormatter();
  const { errorMessage, runAction } = useAsyncAction();
  const form = useNetWorthForm(snapshot.amount.lessThan(0));
  const inputRef = useRef<TextInput>(null);

  function saveNetWorth(): Promise<void> {
    return form.submitForm((netWorth) =>
      runAction(() => recordNetWorth(store, netWorth).then(onClose)),
    );
  }

  return (
    <Sheet
      title="Update net worth"
      errorMessage={errorMessage}
      footer={<Button label="Save" onPress={saveNetWorth} />}
      onShow={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <Text variant="caption" color="muted">
        Savings and investments, minus debts. It was {formatAmount(snapshot.amount)} on{" "}
        {formatDay(snapshot.recordedAt, today)}.
      </Text>
      <NetWorthFields form={form} inputRef={inputRef} />
    </Sheet>
  );
}
