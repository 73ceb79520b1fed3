import { type ReactElement, useCallback } from "react";

import { DraftEntryRow } from "./DraftEntryRow";
import { DraftFields } from "./DraftFields";
import { FirstMonthRow } from "./FirstMonthRow";
import { LiveRateHero } from "./LiveRateHero";
import { SpendingHints } from "./SpendingHints";
import { Banner, ScreenList, SectionHeader } from "../../../components/common";
import type { LockedMonth, SpendEntry } from "../../../domain/month";
import { validateMonthHasStarted } from "../../../domain/validation";
import type { YearMonth } from "../../../domain/yearMonth";
import { getDraft } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { formatMonthName } from "../../../utils/formatDate";
import { getSpendingTitle } from "../../../utils/labels";
import { useFieldAutoScroll } from "../hooks/useFieldAutoScroll";

interface DraftListProps {
  draftMonth: YearMonth;
  lastMonth: LockedMonth | undefined;
  onEditEntry(entry: SpendEntry): void;
  onCopyEntries(): void;
}

/** The scrolling part of Monthly Close: the live figures, the fields and the entries. */
export function DraftList({
  draftMonth,
  lastMonth,
  onEditEntry,
  onCopyEntries,
}: DraftListProps): ReactElement {
  const entries = useStoreState((state) => getDraft(state).entries);
  const futureMonthMessage = useStoreState((state) =>
    validateMonthHasStarted(draftMonth, state.currentMonth),
  );
  const { listRef, measureList, measureFields, setIsFocused } = useFieldAutoScroll();
  const renderRow = useCallback(
    (entry: SpendEntry) => <DraftEntryRow entry={entry} onPress={onEditEntry} />,
    [onEditEntry],
  );
  const hasEntries = entries.length > 0;
  const copyLink = lastMonth?.spent.greaterThan(0)
    ? { label: `Copy from ${formatMonthName(lastMonth.month)}`, onPress: onCopyEntries }
    : undefined;

  return (
    <ScreenList
      ref={listRef}
      onLayout={measureList}
      hasFooter
      items={entries}
      getKey={({ id }) => id}
      renderRow={renderRow}
      trailingContent={<SpendingHints {...draftMonth} hasEntries={hasEntries} />}
    >
      {futureMonthMessage !== null && <Banner variant="warning" message={futureMonthMessage} />}
      <LiveRateHero />
      <DraftFields
        lastMonth={lastMonth}
        hasEntries={hasEntries}
        onFocusChange={setIsFocused}
        onLayout={measureFields}
      />
      {!lastMonth && <FirstMonthRow firstMonth={draftMonth} />}
      <SectionHeader title={getSpendingTitle(entries.length)} link={copyLink} />
    </ScreenList>
  );
}
