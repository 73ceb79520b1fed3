import type { ReactElement } from "react";

import { Banner, Dialog, ListGroup, ListRow } from "../../../components/common";
import { findLockWarnings } from "../../../domain/lockWarnings";
import { calculateFlexDelta, calculateRatePct } from "../../../domain/monthFigures";
import {
  useNumberFormatter,
  useUnmaskedAmountFormatter,
} from "../../../formatting/FormatterProvider";
import { lockDraft } from "../../../store/draftActions";
import { getDraft } from "../../../store/selectors";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { getRateColor, getSignColor } from "../../../theme/signColors";
import { formatMonth } from "../../../utils/formatDate";
import { FIRST_LOCK_NOTE, LOCK_WARNING_LABELS } from "../../../utils/labels";
import { useFinishingAction } from "../../shared/useFinishingAction";

export function LockDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const store = useStore();
  const draft = useStoreState(getDraft);
  const lockedMonths = useStoreState((state) => state.lockedMonths);
  const currentMonth = useStoreState((state) => state.currentMonth);
  const { formatAmount, formatSignedAmount } = useUnmaskedAmountFormatter();
  const { formatPercent } = useNumberFormatter();
  const { errorMessage, runAction } = useFinishingAction();
  const ratePct = calculateRatePct(draft);
  const flexDelta = calculateFlexDelta(draft);

  return (
    <Dialog
      icon="lock-closed"
      title={`Lock ${formatMonth(draft)}?`}
      message="Locked months cannot be edited."
      cancelLabel="Keep editing"
      confirmButton={{ label: "Lock", onPress: () => runAction(() => lockDraft(store)) }}
      errorMessage={errorMessage}
      onCancel={onCancel}
    >
      {findLockWarnings(draft, lockedMonths, currentMonth).map((warning) => (
        <Banner key={warning} variant="warning" message={LOCK_WARNING_LABELS[warning]} />
      ))}
      <ListGroup>
        <ListRow title="Income" value={formatAmount(draft.income)} />
        <ListRow title="Spent" value={formatAmount(draft.spent)} />
        <ListRow
          title="Savings rate"
          value={formatPercent(ratePct)}
          valueColor={getRateColor(ratePct)}
        />
        <ListRow
          title="Flex delta"
          value={formatSignedAmount(flexDelta)}
          valueColor={getSignColor(flexDelta)}
        />
      </ListGroup>
      {lockedMonths.length === 0 && <Banner variant="info" message={FIRST_LOCK_NOTE} />}
    </Dialog>
  );
}
