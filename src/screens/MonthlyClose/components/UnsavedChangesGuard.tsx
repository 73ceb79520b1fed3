import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Dialog } from "../../../components/common";
import { useStackNavigation } from "../../../navigation/routes";

/** Asks before the screen closes with typed text that could not be saved. */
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
      message="Your last change to the income or target has not been saved."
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
