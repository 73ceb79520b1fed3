import type { ReactElement } from "react";

import { Button, Screen } from "../../components/common";
import { FormatterProvider } from "../../formatting/FormatterProvider";
import type { RouteProps } from "../../navigation/routes";
import { useStoreState } from "../../store/StoreContext";
import { NetWorthFields } from "../shared/NetWorthFields";
import { useNetWorthForm } from "../shared/useNetWorthForm";
import { StepHeader } from "./components/StepHeader";
import { StepTitle } from "./components/StepTitle";

export function NetWorthStepScreen({
  navigation,
  route,
}: RouteProps<"OnboardingNetWorth">): ReactElement {
  const { currency } = route.params;
  const locale = useStoreState((state) => state.locale);
  const form = useNetWorthForm();

  function openNextStep(): Promise<void> {
    return form.submitForm((netWorth) =>
      navigation.navigate("OnboardingTarget", { currency, netWorth: netWorth.toFixed() }),
    );
  }

  return (
    <Screen
      variant="glow"
      header={<StepHeader stepNumber={2} />}
      footer={<Button label="Continue" onPress={openNextStep} />}
    >
      <StepTitle
        icon="wallet-outline"
        iconColor="accent"
        title="Your net worth"
        message="Savings and investments, minus debts. A rough figure is fine: you can update it any time."
      />
      <FormatterProvider {...locale} currency={currency} areAmountsHidden={false}>
        <NetWorthFields form={form} />
      </FormatterProvider>
    </Screen>
  );
}
