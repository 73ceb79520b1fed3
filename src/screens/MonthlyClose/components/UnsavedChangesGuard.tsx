import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Dialog } from "../../../components/common";
import { useStackNavigation } from "../../../navigation/routes";

/** Asks before the screen closes with typed text that is not saved. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      icon="alert-circle-outline"
      iconColor="amber"
      title="Leave without saving?"
      message="Something you typed is not saved yet. The rest of your draft is safe."
      cancelLabel="Stay"
      confirmButton={{
        variant: "destructive",
        label: "Leave",
        onPress() {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
