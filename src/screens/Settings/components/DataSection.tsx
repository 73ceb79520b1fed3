import type { ReactElement } from "react";

import { Banner, ListGroup, ListRow, SectionHeader } from "../../../components/common";
import { buildMonthsCsv } from "../../../csv/buildMonthsCsv";
import { ValidationError } from "../../../domain/validation";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useStackNavigation } from "../../../navigation/routes";
import { useServices } from "../../../services/ServicesContext";
import { useStoreState } from "../../../store/StoreContext";
import { formatIsoDay } from "../../../utils/formatDate";
import { formatLastBackup } from "../../shared/formatLastBackup";
import { ProPill } from "../../shared/ProPill";
import { useProGate } from "../../shared/useProGate";

export function DataSection(): ReactElement {
  const navigation = useStackNavigation();
  const { clock, files } = useServices();
  const { isPro, requirePro } = useProGate();
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const lastBackup = useStoreState(formatLastBackup);
  const { isPending, errorMessage, runAction } = useAsyncAction(
    "Could not export the file. Check that your phone has free storage and try again.",
  );

  async function exportCsv(): Promise<void> {
    if (lockedMonths.length === 0)
      throw new ValidationError("Lock a month first: there is nothing to export yet.");
    await files.shareFile({
      baseName: `keeprate-months-${formatIsoDay(clock.getNow())}`,
      type: "csv",
      content: buildMonthsCsv(lockedMonths),
      encoding: "utf8",
    });
  }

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
          onPress={() => requirePro(() => runAction(exportCsv))}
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
