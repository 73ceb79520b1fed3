import { memo, type ReactElement } from "react";
import { type LayoutChangeEvent, useWindowDimensions, View } from "react-native";

import { useDraftFormContext } from "./DraftFormProvider";
import { AmountField, Chip, FieldMessage, NumberField } from "../../../components/common";
import type { LockedMonth } from "../../../domain/month";
import { useAmountFormatter, useNumberFormatter } from "../../../formatting/FormatterProvider";
import { CARD_INSET_WIDTH } from "../../../theme/layout";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatAmountInput } from "../../../utils/formatAmountInput";
import { formatMonthName } from "../../../utils/formatDate";

const TARGET_BASE_WIDTH = 68;
const TARGET_CHARACTER_WIDTH = 19;
const FIELD_GAP = 12;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

interface DraftFieldsProps {
  lastMonth: LockedMonth | undefined;
  hasEntries: boolean;
  onFocusChange(isFocused: boolean): void;
  onLayout(event: LayoutChangeEvent): void;
}

export const DraftFields = memo(function DraftFields({
  lastMonth,
  hasEntries,
  onFocusChange,
  onLayout,
}: DraftFieldsProps): ReactElement {
  const form = useDraftFormContext();
  const { tw } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const { decimalSeparator } = useNumberFormatter();
  const { income, target } = form;
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const targetWidth = TARGET_BASE_WIDTH + TARGET_CHARACTER_WIDTH * (target.text.length > 2 ? 4 : 2);
  // On an untouched draft the missing income is a hint, not yet an error.
  const isUntouched = income.text === "" && income.errorMessage === undefined && !hasEntries;
  const incomeMessage = income.validationMessage ?? undefined;
  const incomeError = isUntouched ? undefined : incomeMessage;

  function changeFocus(isFocused: boolean): void {
    form.updateFallback();
    onFocusChange(isFocused);
  }

  return (
    <View style={tw`gap-1.5`} onLayout={onLayout}>
      <View style={[!isStacked && tw`flex-row`, { gap: FIELD_GAP }]}>
        <View style={!isStacked && tw`flex-1`}>
          <AmountField
            variant="figure"
            label="Take-home income"
            text={income.text}
            amount={income.amount}
            hint={income.amount ? undefined : "After tax"}
            isInvalid={incomeError !== undefined}
            insetWidth={CARD_INSET_WIDTH + (isStacked ? 0 : FIELD_GAP + targetWidth)}
            onChangeText={form.changeIncome}
            onFocusChange={changeFocus}
          />
        </View>
        <View style={!isStacked && { width: targetWidth }}>
          <NumberField
            variant="figure"
            label="Target"
            suffix="%"
            hint="to save"
            text={target.text}
            isInvalid={target.errorMessage !== undefined}
            onChangeText={form.changeTarget}
            onFocusChange={changeFocus}
          />
        </View>
      </View>
      <FieldMessage errorMessage={incomeError} hint={incomeMessage} />
      <FieldMessage errorMessage={target.errorMessage} />
      {lastMonth && !income.amount && (
        <View style={tw`items-start`}>
          <Chip
            variant="tinted"
            icon="repeat"
            label={`Same as ${formatMonthName(lastMonth.month)}: ${formatAmount(lastMonth.income)}`}
            onPress={() => form.changeIncome(formatAmountInput(lastMonth.income, decimalSeparator))}
          />
        </View>
      )}
    </View>
  );
});
