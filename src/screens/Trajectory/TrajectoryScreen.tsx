import type { ReactElement } from "react";

import { Header, Screen } from "../../components/common";
import { useStoreState } from "../../store/StoreContext";
import { NoForecastState } from "../shared/NoForecastState";
import { ScenarioExplorer } from "./components/ScenarioExplorer";

export function TrajectoryScreen(): ReactElement {
  const forecast = useStoreState((state) => state.forecast);
  if ("basis" in forecast) return <ScenarioExplorer basis={forecast.basis} />;
  return (
    <Screen header={<Header title="Trajectory" />}>
      <NoForecastState forecast={forecast} />
    </Screen>
  );
}
