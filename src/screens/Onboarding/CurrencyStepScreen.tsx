import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, ScreenFrame } from "../../components/common";
import type { RouteProps } from "../../navigation/routes";
import { getDisplayCurrency } from "../../store/selectors";
import { useStoreState } from "../../store/StoreContext";
import { useTheme } from "../../theme/ThemeProvider";
import { CurrencyList } from "../shared/CurrencyList";
import { StepHeader } from "./components/StepHeader";
import { StepTitle } from "./components/StepTitle";

export function CurrencyStepScreen({ navigation }: RouteProps<"OnboardingCurrency">): ReactElement {
  const { tw } = useTheme();
  const suggestedCurrency = useStoreState(getDisplayCurrency);
  const [currency, setCurrency] = useState(suggestedCurrency);
  return (
    <ScreenFrame
      variant="glow"
      header={<StepHeader stepNumber={1} />}
      footer={
        <Button
          label={`Continue with ${currency}`}
          onPress={() => navigation.navigate("OnboardingNetWorth", { currency })}
        />
      }
    >
      <View style={tw`w-full max-w-content flex-1 self-center px-4 pt-3.5`}>
        <CurrencyList selectedCode={currency} onSelect={setCurrency}>
          <StepTitle
            icon="cash-outline"
            iconColor="blue"
            title="Your currency"
            message="Choose the one you are paid in. Every amount is shown in it."
          />
        </CurrencyList>
      </View>
    </ScreenFrame>
  );
}
