import type { ReactElement } from "react";
import { View } from "react-native";

import { GridOption, Sheet, Text } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { saveReminderDay } from "../../../store/reminderActions";
import { useStore } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { formatOrdinalDay } from "../../../utils/formatDate";

/** The days that every month has. */
const DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

interface ReminderDaySheetProps {
  reminderDay: number;
  onClose(): void;
}

export function ReminderDaySheet({ reminderDay, onClose }: ReminderDaySheetProps): ReactElement {
  const { tw } = useTheme();
  const store = useStore();
  const { errorMessage, runAction } = useAsyncAction();
  return (
    <Sheet title="Reminder day" errorMessage={errorMessage} onClose={onClose}>
      <Text variant="caption" color="muted">
        You’ll get one notification on this day each month, at around 9:00.
      </Text>
      <View role="radiogroup" aria-label="Day" style={tw`-m-1 flex-row flex-wrap`}>
        {DAYS.map((day) => (
          <GridOption
            key={day}
            text={String(day)}
            label={formatOrdinalDay(day)}
            columnCount={6}
            isSelected={day === reminderDay}
            onPress={() => runAction(() => saveReminderDay(store, day).then(onClose))}
          />
        ))}
      </View>
    </Sheet>
  );
}
