import { memo, type ReactElement } from "react";

import { ListGroup, ListRow } from "../../../components/common";

export const SpendingHints = memo(function SpendingHints({
  hasEntries,
}: {
  hasEntries: boolean;
}): ReactElement {
  return (
    <>
      {!hasEntries && (
        <ListGroup>
          <ListRow
            icon="receipt-outline"
            iconColor="violet"
            title="No spending yet"
            subtitle="Add one total for the month, or as many entries as you like."
          />
        </ListGroup>
      )}
    </>
  );
});
