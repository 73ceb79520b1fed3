import { type ReactElement, useCallback } from "react";

import { Banner, Button, Text } from "../../../components/common";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import type { PurchaseService } from "../../../services/purchases";
import { useTheme } from "../../../theme/ThemeProvider";
import { PURCHASE_NOTICES, usePurchase } from "../../shared/usePurchase";

export function PurchaseControls({ purchases }: { purchases: PurchaseService }): ReactElement {
  const { tw } = useTheme();
  const product = useAsyncValue(useCallback(() => purchases.getProduct(), [purchases]));
  const { pendingCall, notice, startCall } = usePurchase();
  const isPending = pendingCall !== null;
  const visibleNotice =
    notice ?? (product.status === "failed" ? PURCHASE_NOTICES.unreachable : null);

  return (
    <>
      {visibleNotice ? (
        <Banner {...visibleNotice} />
      ) : (
        <Text variant="caption" color="muted" style={tw`text-center`}>
          One payment. Yours for good.
        </Text>
      )}
      {product.status === "failed" ? (
        <Button label="Retry" icon="refresh" isDisabled={isPending} onPress={product.retry} />
      ) : (
        <Button
          label={
            product.status === "loaded"
              ? `Buy Pro · ${product.value.localizedPrice}`
              : "Loading price…"
          }
          isBusy={product.status === "loading" || pendingCall === "buy"}
          isDisabled={isPending}
          onPress={() => startCall("buy")}
        />
      )}
      <Button
        variant="plain"
        label="Restore purchase"
        isBusy={pendingCall === "restore"}
        isDisabled={isPending}
        onPress={() => startCall("restore")}
      />
    </>
  );
}
