import type { ReactElement } from "react";

import { DeleteAllDataRow } from "./components/DeleteAllDataRow";
import { DisplaySection } from "./components/DisplaySection";
import { PlanSection } from "./components/PlanSection";
import { Header, Screen } from "../../components/common";

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<Header title="Settings" subtitle="Everything stays on this phone" />}>
      <PlanSection />
      <DisplaySection />
      <DeleteAllDataRow />
    </Screen>
  );
}
