import type { ReactElement } from "react";
import { View } from "react-native";

import { Pill } from "../../../components/common";
import type { StoreState } from "../../../store/state";
import { useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { describeForecastChange } from "../../../utils/describeForecast";
import { formatMonthName } from "../../../utils/formatDate";

function describeLockEffect({
  forecastBeforeLock,
  forecast,
  lockedMonths,
}: StoreState): string | null {
  const change = forecastBeforeLock && describeForecastChange(forecastBeforeLock, forecast);
  return (
    change && `${change} after ${formatMonthName(lockedMonths[lockedMonths.length - 1].month)}`
  );
}

/** What the latest lock did to the FI date. */
export function LockEffect(): ReactElement | null {
  const { tw } = useTheme();
  const description = useStoreState(describeLockEffect);
  if (description === null) return null;
  return (
    <View style={tw`mt-2 items-start`}>
      <Pill color="violet" icon="lock-closed" label={description} />
    </View>
  );
}
