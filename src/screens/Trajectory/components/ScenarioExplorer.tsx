import { memo, type ReactElement, useCallback, useMemo, useState } from "react";

import { AllocationLever } from "./AllocationLever";
import { HistoricalRangeCard } from "./HistoricalRangeCard";
import { IncomeGrowthLever } from "./IncomeGrowthLever";
import { SavingsRateLever } from "./SavingsRateLever";
import { ScenarioCard } from "./ScenarioCard";
import { ScenarioNote } from "./ScenarioNote";
import { Chip, Header, ListGroup, Screen, SectionHeader } from "../../../components/common";
import type { ForecastBasis } from "../../../domain/fiForecast";
import { calculateScenario, getBaselineLevers, type Levers } from "../../../domain/scenario";

const TrajectoryHeader = memo(function TrajectoryHeader({
  onReset,
}: {
  onReset(): void;
}): ReactElement {
  return (
    <Header
      title="Trajectory"
      subtitle="30 years, in today's money"
      accessory={<Chip variant="tinted" icon="refresh" label="Reset" onPress={onReset} />}
    />
  );
});

export function ScenarioExplorer({ basis }: { basis: ForecastBasis }): ReactElement {
  const [changedLevers, setChangedLevers] = useState<Partial<Levers> | null>(null);
  const resetLevers = useCallback(() => setChangedLevers(null), []);
  const changeLevers = useCallback(
    (changes: Partial<Levers>) => setChangedLevers((previous) => ({ ...previous, ...changes })),
    [],
  );

  const baseline = useMemo(() => calculateScenario(basis, getBaselineLevers(basis)), [basis]);
  const scenario = changedLevers
    ? calculateScenario(basis, { ...getBaselineLevers(basis), ...changedLevers })
    : baseline;

  return (
    <Screen header={<TrajectoryHeader onReset={resetLevers} />}>
      <ScenarioCard scenario={scenario} baseline={baseline} startMonth={basis.startMonth} />
      <SectionHeader title="What if" />
      <ListGroup>
        <SavingsRateLever scenario={scenario} onChange={changeLevers} />
        <IncomeGrowthLever incomeGrowthPct={scenario.incomeGrowthPct} onChange={changeLevers} />
        <AllocationLever allocation={scenario.allocation} onChange={changeLevers} />
      </ListGroup>
      <ScenarioNote scenario={scenario} />
      <HistoricalRangeCard scenario={scenario} startMonth={basis.startMonth} />
    </Screen>
  );
}
