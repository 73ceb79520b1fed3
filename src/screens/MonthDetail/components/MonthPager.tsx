import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../../components/common";
import { addMonths, type YearMonth } from "../../../domain/yearMonth";
import { findLockedMonth } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";

interface MonthPagerProps {
  yearMonth: YearMonth;
  onChange(yearMonth: YearMonth): void;
  /** Shown between the two arrows. */
  children?: ReactNode;
}

export function MonthPager({ yearMonth, onChange, children }: MonthPagerProps): ReactElement {
  const { tw } = useTheme();
  const previousMonth = addMonths(yearMonth, -1);
  const nextMonth = addMonths(yearMonth, 1);
  const isFirst = useStoreState((state) => !findLockedMonth(state, previousMonth));
  const isLast = useStoreState((state) => !findLockedMonth(state, nextMonth));
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconButton
        variant="filled"
        icon="chevron-back"
        label="Previous month"
        isDisabled={isFirst}
        onPress={() => onChange(previousMonth)}
      />
      <View style={tw`flex-1`}>{children}</View>
      <IconButton
        variant="filled"
        icon="chevron-forward"
        label="Next month"
        isDisabled={isLast}
        onPress={() => onChange(nextMonth)}
      />
    </View>
  );
}
