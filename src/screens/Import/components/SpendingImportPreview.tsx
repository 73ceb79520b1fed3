import { type ReactElement, type ReactNode, useMemo } from "react";

import { Card, EmptyState, ListScreen, SectionHeader } from "../../../components/common";
import type { SkippedRow } from "../../../csv/csvResult";
import type { CsvTransaction } from "../../../csv/parseTransactionCsv";
import type { YearMonth } from "../../../domain/yearMonth";
import { useStackNavigation } from "../../../navigation/routes";
import { formatMonth, formatShortMonthName } from "../../../utils/formatDate";
import { EntryOptionRow } from "../../shared/EntryOptionRow";
import { EntrySelectionFooter } from "../../shared/EntrySelectionFooter";
import { useEntrySelection } from "../../shared/useEntrySelection";
import { selectMonthOutflows } from "../selectMonthOutflows";
import { OmittedRowsSummary } from "./OmittedRowsSummary";

interface SpendingImportPreviewProps {
  header: ReactNode;
  errorMessage: string | null;
  draftMonth: YearMonth;
  transactions: readonly CsvTransaction[];
  skippedRows: readonly SkippedRow[];
  children: ReactNode;
}

export function SpendingImportPreview({
  draftMonth,
  transactions,
  skippedRows,
  children,
  ...frameProps
}: SpendingImportPreviewProps): ReactElement {
  const navigation = useStackNavigation();
  const { outflows, omissionReasons } = useMemo(
    () => selectMonthOutflows(transactions, draftMonth),
    [transactions, draftMonth],
  );
  const selection = useEntrySelection(outflows);
  const hasOutflows = outflows.length > 0;
  return (
    <ListScreen
      {...frameProps}
      footer={
        hasOutflows && <EntrySelectionFooter selection={selection} onAdded={navigation.goBack} />
      }
      items={selection.options}
      getKey={({ index }) => index}
      renderRow={(option) => (
        <EntryOptionRow
          option={option}
          dateText={`${outflows[option.index].day} ${formatShortMonthName(draftMonth.month)}`}
          isChecked={selection.isSelected(option)}
          onToggle={selection.toggleOption}
        />
      )}
    >
      {children}
      <OmittedRowsSummary
        reasons={omissionReasons.concat(skippedRows.map(({ reason }) => reason))}
      />
      {hasOutflows ? (
        <SectionHeader title="Untick transfers and savings" />
      ) : (
        <Card>
          <EmptyState
            icon="receipt-outline"
            iconColor="blue"
            title="No spending found"
            message={`This file has no money going out in ${formatMonth(draftMonth)}. Check its dates and the choices above.`}
          />
        </Card>
      )}
    </ListScreen>
  );
}
