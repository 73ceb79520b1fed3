import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import { useStackNavigation } from "../../navigation/routes";
import { useServices } from "../../services/ServicesContext";

/** An action that ends a flow: on success it gives a haptic and returns to the Cockpit. */
export function useFinishingAction(): AsyncAction {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const action = useAsyncAction();

  function finishFlow(): void {
    haptics.notifySuccess();
    if (navigation.canGoBack()) navigation.popToTop();
  }

  return { ...action, runAction: (task) => action.runAction(() => task().then(finishFlow)) };
}
