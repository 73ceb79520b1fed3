import { memo, type ReactElement } from "react";

import { ListGroup, ListRow } from "../../../components/common";
import type { YearMonth } from "../../../domain/yearMonth";
import { useStackNavigation } from "../../../navigation/routes";

interface SpendingHintsProps extends YearMonth {
  hasEntries: boolean;
}

export const SpendingHints = memo(function SpendingHints({
  year,
  month,
  hasEntries,
}: SpendingHintsProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListGroup>
      {!hasEntries && (
        <ListRow
          icon="receipt-outline"
          iconColor="violet"
          title="No spending yet"
          subtitle="Add one total, or as many entries as you like."
        />
      )}
      <ListRow
        icon="card-outline"
        iconColor="blue"
        title="Import spending"
        subtitle="From a bank or budgeting app's CSV"
        onPress={() => navigation.navigate("ImportSpending", { year, month })}
      />
    </ListGroup>
  );
});
