import Decimal from "decimal.js";
import { type ReactElement, useState } from "react";

import { Button, ListGroup, ListRow, Sheet, Stepper, Text } from "../../../components/common";
import { calculateFiForecast } from "../../../domain/fiForecast";
import { STOCK_SHARE_PCT, WITHDRAWAL_RATE_RANGE_PCT } from "../../../domain/settings";
import { calculateWithdrawalSurvival } from "../../../domain/withdrawalSurvival";
import { useNumberFormatter } from "../../../formatting/FormatterProvider";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { getLatestSnapshot, getSettings } from "../../../store/selectors";
import { saveSettings } from "../../../store/settingsActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { describeForecast } from "../../../utils/describeForecast";
import { MarketDataCredit } from "../../shared/MarketDataCredit";

const RETIREMENT_YEAR_COUNTS = [30, 50];

export function WithdrawalRateSheet({ onClose }: { onClose(): void }): ReactElement {
  const store = useStore();
  const settings = useStoreState(getSettings);
  const snapshot = useStoreState(getLatestSnapshot);
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const { formatPercent } = useNumberFormatter();
  const { errorMessage, runAction } = useAsyncAction();
  const [ratePct, setRatePct] = useState(settings.withdrawalRatePct.toNumber());
  const changes = { withdrawalRatePct: new Decimal(ratePct) };
  const forecast = calculateFiForecast(lockedMonths, snapshot, { ...settings, ...changes });

  function renderSurvival(yearCount: number): ReactElement {
    const { survivorCount, pathCount } = calculateWithdrawalSurvival({
      stockSharePct: STOCK_SHARE_PCT[settings.allocation],
      withdrawalRatePct: ratePct,
      yearCount,
    });
    return (
      <ListRow
        key={yearCount}
        title={`Lasted ${yearCount} years`}
        subtitle={`In ${survivorCount} of ${pathCount} past periods`}
        value={formatPercent((survivorCount / pathCount) * 100, 0)}
      />
    );
  }

  return (
    <Sheet
      title="Withdrawal rate"
      errorMessage={errorMessage}
      footer={
        <Button
          label="Save"
          onPress={() => runAction(() => saveSettings(store, changes).then(onClose))}
        />
      }
      onClose={onClose}
    >
      <Text variant="caption" color="muted">
        The share of your savings you would live on each year. Lower is safer, and takes longer to
        reach.
      </Text>
      <Stepper
        label="withdrawal rate"
        value={ratePct}
        valueText={formatPercent(ratePct, 2)}
        onChange={setRatePct}
        {...WITHDRAWAL_RATE_RANGE_PCT}
      />
      <ListGroup>
        {RETIREMENT_YEAR_COUNTS.map(renderSurvival)}
        {"basis" in forecast && (
          <ListRow title="Your date" value={describeForecast(forecast).headline} />
        )}
      </ListGroup>
      <MarketDataCredit allocation={settings.allocation} />
    </Sheet>
  );
}
