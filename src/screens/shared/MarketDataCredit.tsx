import type { ReactElement } from "react";

import { Text } from "../../components/common";
import { FIRST_MARKET_YEAR } from "../../domain/marketHistory";
import { type Allocation, STOCK_SHARE_PCT } from "../../domain/settings";

export function MarketDataCredit({ allocation }: { allocation: Allocation }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      US markets since {FIRST_MARKET_YEAR} with {STOCK_SHARE_PCT[allocation]}% in stocks, after
      inflation, before fees and tax. Data: Robert Shiller.
    </Text>
  );
}
