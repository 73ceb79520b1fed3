import { type ReactElement, useState } from "react";

import { Chart } from "../../../components/charts/Chart";
import {
  Card,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
  Text,
  TextLink,
} from "../../../components/common";
import type { NetWorthSnapshot } from "../../../domain/netWorth";
import { useAmountFormatter } from "../../../formatting/FormatterProvider";
import { useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatDay } from "../../../utils/formatDate";
import { NetWorthSheet } from "../../shared/NetWorthSheet";
import { buildNetWorthChart } from "../buildNetWorthChart";
import { DeleteSnapshotDialog } from "./DeleteSnapshotDialog";

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 12;

export function NetWorthSection(): ReactElement {
  const { tw } = useTheme();
  const formatter = useAmountFormatter();
  const { formatAmount } = formatter;
  const snapshots = useStoreState((state) => state.snapshots);
  const today = useStoreState((state) => state.today);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [snapshotToDelete, setSnapshotToDelete] = useState<NetWorthSnapshot | null>(null);
  const newestFirst = snapshots.slice(-rowCount).reverse();
  const hasHistory = snapshots.length > 1;

  function renderSnapshot(snapshot: NetWorthSnapshot): ReactElement {
    const day = formatDay(snapshot.recordedAt, today);
    return (
      <ListRow
        key={snapshot.id}
        title={day}
        value={formatAmount(snapshot.amount)}
        accessory={
          hasHistory && (
            <IconButton
              icon="trash-outline"
              color="muted"
              label={`Delete net worth of ${day}`}
              onPress={() => setSnapshotToDelete(snapshot)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title="Net worth"
        link={{ label: "Update", onPress: () => setIsSheetOpen(true) }}
      />
      {hasHistory && (
        <Card>
          <Chart
            data={buildNetWorthChart(snapshots, today, formatter)}
            summary={`Chart of net worth, from ${formatAmount(snapshots[0].amount)} to ${formatAmount(newestFirst[0].amount)}.`}
          />
        </Card>
      )}
      <ListGroup>
        {newestFirst.map(renderSnapshot)}
        {snapshots.length > rowCount && (
          <TextLink label="Show earlier" onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)} />
        )}
        {!hasHistory && (
          <Text variant="caption" color="muted" style={tw`py-3`}>
            Update it every few months, and your history is charted here.
          </Text>
        )}
      </ListGroup>
      {isSheetOpen && <NetWorthSheet onClose={() => setIsSheetOpen(false)} />}
      {snapshotToDelete && (
        <DeleteSnapshotDialog
          snapshot={snapshotToDelete}
          onClose={() => setSnapshotToDelete(null)}
        />
      )}
    </>
  );
}
