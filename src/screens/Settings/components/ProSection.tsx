import type { ReactElement } from "react";

import { Banner, ListGroup, ListRow, Pill, SectionHeader } from "../../../components/common";
import { useStackNavigation } from "../../../navigation/routes";
import { useStoreState } from "../../../store/StoreContext";
import { usePurchase } from "../../shared/usePurchase";

export function ProSection(): ReactElement {
  const navigation = useStackNavigation();
  const isPro = useStoreState((state) => state.isPro);
  const { pendingCall, notice, startCall } = usePurchase();
  return (
    <>
      <SectionHeader title="Pro" />
      {isPro ? (
        <ListGroup>
          <ListRow
            icon="sparkles-outline"
            iconColor="amber"
            title="Keeprate Pro"
            subtitle="Yours for good"
            accessory={<Pill icon="checkmark" label="Owned" />}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="sparkles-outline"
            iconColor="amber"
            title="Buy Pro"
            onPress={() => navigation.navigate("Paywall", { closesOnUnlock: false })}
          />
          <ListRow
            icon="refresh"
            iconColor="blue"
            title="Restore purchase"
            subtitle={pendingCall ? "Checking with the store…" : undefined}
            isDisabled={pendingCall !== null}
            onPress={() => startCall("restore")}
          />
        </ListGroup>
      )}
      {notice && (!isPro || notice.variant === "success") && <Banner {...notice} />}
    </>
  );
}
