import type { ReactElement } from "react";

import { ListGroup, ListRow } from "../../../components/common";

export function ProFeatureList(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="trending-up"
        iconColor="amber"
        title="Trajectory"
        subtitle="30 years ahead, with three what-if levers"
      />
      <ListRow
        icon="analytics-outline"
        title="Historical range"
        subtitle="Your date in good, typical and poor markets"
      />
      <ListRow
        icon="calendar-outline"
        iconColor="violet"
        title="Seasonality and year over year"
        subtitle="Appears after 13 locked months"
      />
      <ListRow
        icon="share-outline"
        title="Savings Rate Card"
        subtitle="Share your rate, not your amounts"
      />
      <ListRow
        icon="download-outline"
        iconColor="blue"
        title="CSV export"
        subtitle="Every locked month, for your spreadsheet"
      />
    </ListGroup>
  );
}
