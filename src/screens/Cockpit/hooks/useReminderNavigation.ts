import { useEffect } from "react";

import { useStackNavigation } from "../../../navigation/routes";
import { useServices } from "../../../services/ServicesContext";

/** Opens Monthly Close when the reminder is tapped. The Cockpit is always mounted, so it listens. */
export function useReminderNavigation(): void {
  const navigation = useStackNavigation();
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.subscribeToTaps(() =>
        navigation.navigate("MonthlyClose", undefined, { pop: true }),
      ),
    [navigation, reminders],
  );
}
