import type { ReactElement } from "react";

import type { Backup } from "../../../backup/backupFormat";
import { ListGroup, ListRow, SectionHeader } from "../../../components/common";
import { getLockedMonthRecords } from "../../../database/financialData";
import { useStoreState } from "../../../store/StoreContext";
import { formatCount } from "../../../utils/formatCount";
import { formatDay, formatMonth, formatMonthRange } from "../../../utils/formatDate";

export function BackupSummary({ backup }: { backup: Backup }): ReactElement {
  const today = useStoreState((state) => state.today);
  const lockedMonths = getLockedMonthRecords(backup);
  const draft = backup.months.at(lockedMonths.length);
  const entryCount = backup.months.reduce((count, { entries }) => count + entries.length, 0);
  return (
    <>
      <SectionHeader title="To be restored" />
      <ListGroup>
        <ListRow title="Saved on" value={formatDay(backup.createdAt, today)} />
        <ListRow
          title="Locked"
          subtitle={lockedMonths.length > 0 ? formatMonthRange(lockedMonths) : undefined}
          value={formatCount(lockedMonths.length, "month")}
        />
        <ListRow title="Draft" value={draft ? formatMonth(draft) : "None"} />
        <ListRow title="Spending" value={formatCount(entryCount, "entry", "entries")} />
        <ListRow title="Net worth" value={formatCount(backup.snapshots.length, "update")} />
        <ListRow title="Currency" value={backup.settings.currency} />
      </ListGroup>
    </>
  );
}
