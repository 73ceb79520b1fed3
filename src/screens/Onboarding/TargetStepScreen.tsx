import Decimal from "decimal.js";
import type { ReactElement } from "react";

import { Button, Screen } from "../../components/common";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { RouteProps } from "../../navigation/routes";
import { completeOnboarding } from "../../store/settingsActions";
import { useStore } from "../../store/StoreContext";
import { TargetFields } from "../shared/TargetFields";
import { useTargetForm } from "../shared/useTargetForm";
import { StepHeader } from "./components/StepHeader";
import { StepTitle } from "./components/StepTitle";

const SUGGESTED_TARGET_PCT = 40;

export function TargetStepScreen({ route }: RouteProps<"OnboardingTarget">): ReactElement {
  const store = useStore();
  const field = useTargetForm(SUGGESTED_TARGET_PCT);
  const { errorMessage, runAction } = useAsyncAction();

  async function saveAnswers(): Promise<void> {
    if (!field.amount) return;
    const { currency, netWorth } = route.params;
    await completeOnboarding(store, {
      currency,
      netWorth: new Decimal(netWorth),
      defaultTargetPct: field.amount,
    });
  }

  return (
    <Screen
      variant="glow"
      header={<StepHeader stepNumber={3} />}
      errorMessage={errorMessage}
      footer={
        <Button label="Finish" isDisabled={!field.amount} onPress={() => runAction(saveAnswers)} />
      }
    >
      <StepTitle
        icon="flag-outline"
        iconColor="amber"
        title="Your savings target"
        message="The share of take-home pay you aim to keep. You can change it for any month."
      />
      <TargetFields field={field} />
    </Screen>
  );
}
