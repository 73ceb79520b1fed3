import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, HeroCard, RateFigure, Text } from "../../../components/common";
import { ZERO } from "../../../domain/money";
import { useStackNavigation } from "../../../navigation/routes";
import { getSettings } from "../../../store/selectors";
import { useStoreState } from "../../../store/StoreContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { TargetRing } from "../../shared/TargetRing";

export function FirstMonthHero(): ReactElement {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { defaultTargetPct } = useStoreState(getSettings);
  return (
    <HeroCard style={tw`gap-3.5`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Text variant="label" color="heroMuted">
            Savings rate
          </Text>
          <RateFigure testID="savings-rate" ratePct={null} />
          <Text variant="caption" color="heroMuted">
            Enter one month’s income and spending to see what you keep.
          </Text>
        </View>
        <TargetRing ratePct={ZERO} targetPct={defaultTargetPct} />
      </View>
      <Button
        variant="hero"
        label="Close your first month"
        onPress={() => navigation.navigate("MonthlyClose")}
      />
    </HeroCard>
  );
}
