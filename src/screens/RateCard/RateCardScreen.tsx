import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";

import { Button, Header, ListGroup, Screen, SwitchRow } from "../../components/common";
import { useAmountFormatter } from "../../formatting/FormatterProvider";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { RouteProps } from "../../navigation/routes";
import { useServices } from "../../services/ServicesContext";
import { getLockedMonth } from "../../store/selectors";
import { useStoreState } from "../../store/StoreContext";
import { useTheme } from "../../theme/ThemeProvider";
import { formatMonth, formatMonthName } from "../../utils/formatDate";
import { MonthPickerRow } from "../shared/MonthPickerRow";
import { RateCardImage } from "./components/RateCardImage";

function describeAmountsSwitch(areAmountsHidden: boolean, showsAmounts: boolean): string {
  if (areAmountsHidden) return "Amounts are hidden: tap the eye on the Cockpit first";
  return showsAmounts ? "On: anyone with the image sees them" : "Off: no money appears on the card";
}

export function RateCardScreen({ navigation, route }: RouteProps<"RateCard">): ReactElement {
  const { tw } = useTheme();
  const { files } = useServices();
  const { isHidden } = useAmountFormatter();
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const month = useStoreState((state) => getLockedMonth(state, route.params));
  const [showsAmounts, setShowsAmounts] = useState(false);
  const imageRef = useRef<View>(null);
  const { isPending, errorMessage, runAction } = useAsyncAction(
    "Could not share the card. Check that your phone has free storage and try again.",
  );

  async function shareCard(): Promise<void> {
    if (!imageRef.current) throw new Error("imageRef is null: RateCardImage is not mounted");
    const content = await files.captureView(imageRef.current);
    const baseName = `keeprate-${formatMonthName(month.month).toLowerCase()}-${month.year}`;
    await files.shareFile({ baseName, type: "png", content, encoding: "base64" });
  }

  return (
    <Screen
      header={<Header title="Rate Card" subtitle={formatMonth(month)} />}
      errorMessage={errorMessage}
      footer={
        <Button
          icon="share-outline"
          label="Share"
          isBusy={isPending}
          onPress={() => runAction(shareCard)}
        />
      }
    >
      <View style={tw`w-full max-w-100 self-center overflow-hidden rounded-hero`}>
        <RateCardImage ref={imageRef} month={month} showsAmounts={showsAmounts} />
      </View>
      <ListGroup>
        <MonthPickerRow
          title="Month"
          value={month}
          minimum={lockedMonths[0]}
          maximum={lockedMonths[lockedMonths.length - 1]}
          onChange={navigation.setParams}
        />
        <SwitchRow
          icon={showsAmounts ? "eye-outline" : "eye-off-outline"}
          iconColor="violet"
          title="Show amounts"
          subtitle={describeAmountsSwitch(isHidden, showsAmounts)}
          isOn={showsAmounts}
          isDisabled={isHidden}
          onChange={setShowsAmounts}
        />
      </ListGroup>
    </Screen>
  );
}
