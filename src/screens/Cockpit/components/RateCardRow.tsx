import type { ReactElement } from "react";

import { ListGroup, ListRow } from "../../../components/common";
import type { YearMonth } from "../../../domain/yearMonth";
import { useStackNavigation } from "../../../navigation/routes";
import { ProPill } from "../../shared/ProPill";
import { useProGate } from "../../shared/useProGate";

export function RateCardRow({ year, month }: YearMonth): ReactElement {
  const navigation = useStackNavigation();
  const { isPro, requirePro } = useProGate();
  return (
    <ListGroup>
      <ListRow
        icon="share-outline"
        title="Rate Card"
        subtitle="An image to share"
        accessory={!isPro && <ProPill />}
        onPress={() => requirePro(() => navigation.navigate("RateCard", { year, month }))}
      />
    </ListGroup>
  );
}
