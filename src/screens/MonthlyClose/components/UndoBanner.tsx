import { type ReactElement, useEffect } from "react";

import { Banner } from "../../../components/common";
import type { SpendEntry } from "../../../domain/month";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { restoreEntry } from "../../../store/entryActions";
import { useStore } from "../../../store/StoreContext";

const UNDO_TIMEOUT_MS = 10_000;

interface UndoBannerProps {
  entry: SpendEntry;
  /** Must be stable between renders, or the timeout restarts. */
  onDismiss(): void;
}

export function UndoBanner({ entry, onDismiss }: UndoBannerProps): ReactElement {
  const store = useStore();
  const { errorMessage, runAction } = useAsyncAction();

  useEffect(() => {
    if (errorMessage !== null) return;
    const timeout = setTimeout(onDismiss, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [errorMessage, onDismiss]);

  return (
    <Banner
      variant={errorMessage === null ? "success" : "error"}
      message={errorMessage ?? "Entry deleted"}
      action={{
        label: "Undo",
        onPress: () => runAction(() => restoreEntry(store, entry).then(onDismiss)),
      }}
    />
  );
}
