import type { ReactElement } from "react";

import { DataSection } from "./components/DataSection";
import { DeleteAllDataRow } from "./components/DeleteAllDataRow";
import { DisplaySection } from "./components/DisplaySection";
import { PlanSection } from "./components/PlanSection";
import { PrivacySection } from "./components/PrivacySection";
import { ProSection } from "./components/ProSection";
import { ReminderSection } from "./components/ReminderSection";
import { Header, ListGroup, ListRow, Screen, SectionHeader } from "../../components/common";
import type { RouteProps } from "../../navigation/routes";

export function SettingsScreen({ navigation }: RouteProps<"Settings">): ReactElement {
  return (
    <Screen header={<Header title="Settings" subtitle="Everything stays on this phone" />}>
      <PlanSection />
      <ProSection />
      <DataSection />
      <DisplaySection />
      <PrivacySection />
      <ReminderSection />
      <SectionHeader title="Keeprate" />
      <ListGroup>
        <ListRow
          icon="book-outline"
          iconColor="violet"
          title="Guide"
          onPress={() => navigation.navigate("Guide")}
        />
        <ListRow
          icon="information-circle-outline"
          iconColor="blue"
          title="About"
          onPress={() => navigation.navigate("About")}
        />
      </ListGroup>
      <DeleteAllDataRow />
    </Screen>
  );
}
