import type { ReactElement } from "react";

import { EmptyState, Screen } from "../../components/common";
import { NewerSchemaError } from "../../database/prepareDatabase";

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const advice =
    error instanceof NewerSchemaError
      ? "It was saved by a newer version of Keeprate, so update the app to open it."
      : "Check that your phone has free storage, then try again.";
  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        iconColor="amber"
        title="Could not open your data"
        message={`Nothing has been deleted. ${advice}`}
        action={{ label: "Retry", onPress: onRetry }}
      />
    </Screen>
  );
}
