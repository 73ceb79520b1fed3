import type { ReactElement } from "react";

import { EmptyState } from "../../components/common";
import type { FiForecast } from "../../domain/fiForecast";
import { useStackNavigation } from "../../navigation/routes";
import { describeForecast } from "../../utils/describeForecast";

export function NoForecastState({ forecast }: { forecast: FiForecast }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="trending-up"
      iconColor="amber"
      title={
        forecast.status === "noHistory"
          ? "Close a month first"
          : describeForecast(forecast).headline
      }
      message="Your path to financial independence (FI) is worked out from the income and spending in your locked months."
      action={{ label: "Go to Monthly Close", onPress: () => navigation.navigate("MonthlyClose") }}
    />
  );
}
