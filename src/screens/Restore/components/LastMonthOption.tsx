import type { ReactElement } from "react";

import type { Backup } from "../../../backup/backupFormat";
import { ListGroup, SwitchRow } from "../../../components/common";
import { getLockedMonthRecords } from "../../../database/financialData";
import { addMonths, type YearMonth } from "../../../domain/yearMonth";
import { MonthPickerRow } from "../../shared/MonthPickerRow";

interface LastMonthOptionProps {
  backup: Backup;
  /** Null restores everything. */
  lastMonth: YearMonth | null;
  onChange(lastMonth: YearMonth | null): void;
}

export function LastMonthOption({
  backup,
  lastMonth,
  onChange,
}: LastMonthOptionProps): ReactElement | null {
  const lockedMonths = getLockedMonthRecords(backup);
  const latestMonth = lockedMonths.at(-1);
  if (!latestMonth) return null;
  return (
    <ListGroup>
      <SwitchRow
        icon="cut-outline"
        iconColor="amber"
        title="Stop at a month"
        subtitle="Locked a typo? Stop at the month before it, then close the rest again."
        isOn={lastMonth !== null}
        onChange={(isOn) => onChange(isOn ? latestMonth : null)}
      />
      {lastMonth && (
        <MonthPickerRow
          title="Last month to keep"
          value={lastMonth}
          minimum={addMonths(lockedMonths[0], -1)}
          maximum={latestMonth}
          onChange={onChange}
        />
      )}
    </ListGroup>
  );
}
