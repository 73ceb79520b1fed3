import type { ReactElement } from "react";

import { Banner, ListGroup, ListRow, SectionHeader } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useStackNavigation } from "../../../navigation/routes";
import { shareMonthsCsv } from "../../../store/shareMonthsCsv";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { formatLastBackup } from "../../shared/formatLastBackup";
import { ProPill } from "../../shared/ProPill";
import { useProGate } from "../../shared/useProGate";

export function DataSection(): ReactElement {
  const navigation = useStackNavigation();
  const store = useStore();
  const { isPro, requirePro } = useProGate();
  const lastBackup = useStoreState(formatLastBackup);
  const { isPending, errorMessage, runAction } = useAsyncAction(
    "Could not export the file. Check that your phone has free storage and try again.",
  );

  return (
    <>
      <SectionHeader title="Your data" />
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <ListGroup>
        <ListRow
          icon="download-outline"
          iconColor="blue"
          title="Export CSV"
          accessory={!isPro && <ProPill />}
          isDisabled={isPending}
          onPress={() => requirePro(() => runAction(() => shareMonthsCsv(store)))}
        />
        <ListRow
          icon="document-text-outline"
          iconColor="violet"
          title="Import months"
          onPress={() => navigation.navigate("ImportMonths")}
        />
        <ListRow
          icon="archive-outline"
          title="Save a backup"
          value={lastBackup}
          valueColor="muted"
          onPress={() => navigation.navigate("Backup")}
        />
        <ListRow
          icon="arrow-undo-outline"
          iconColor="amber"
          title="Restore from a backup"
          onPress={() => navigation.navigate("Restore")}
        />
      </ListGroup>
    </>
  );
}
