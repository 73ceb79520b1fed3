import { type ReactElement, useEffect, useState } from "react";

import { ReminderDaySheet } from "./ReminderDaySheet";
import { Banner, ListGroup, ListRow, SectionHeader, SwitchRow } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../services/ServicesContext";
import { saveReminderDay } from "../../../store/reminderActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { formatOrdinalDay } from "../../../utils/formatDate";

const DEFAULT_REMINDER_DAY = 1;

export function ReminderSection(): ReactElement {
  const store = useStore();
  const { reminders } = useServices();
  const reminderDay = useStoreState((state) => state.preferences.reminderDay);
  const today = useStoreState((state) => state.today);
  const { errorMessage, runAction } = useAsyncAction();
  const [hasPermission, setHasPermission] = useState(true);
  const [hasRequested, setHasRequested] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOn = reminderDay !== null;

  // `today` changes on each return to the foreground, such as from the system's settings.
  useEffect(() => {
    void reminders.hasPermission().then(setHasPermission);
  }, [reminders, today]);

  async function enableReminder(): Promise<void> {
    const isGranted = await reminders.requestPermission();
    setHasPermission(isGranted);
    setHasRequested(true);
    if (isGranted) await saveReminderDay(store, DEFAULT_REMINDER_DAY);
  }

  return (
    <>
      <SectionHeader title="Reminder" />
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      {!hasPermission && (isOn || hasRequested) && (
        <Banner
          variant="warning"
          message="Notifications are off for Keeprate, so it can't remind you."
          action={{ label: "Open settings", onPress: reminders.openSystemSettings }}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          iconColor="amber"
          title="Monthly reminder"
          subtitle="It never shows your figures"
          isOn={isOn}
          onChange={(shouldEnable) =>
            runAction(shouldEnable ? enableReminder : () => saveReminderDay(store, null))
          }
        />
        {isOn && (
          <ListRow
            icon="calendar-outline"
            iconColor="blue"
            title="Day of the month"
            value={formatOrdinalDay(reminderDay)}
            valueColor="muted"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isOn && isSheetOpen && (
        <ReminderDaySheet reminderDay={reminderDay} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
