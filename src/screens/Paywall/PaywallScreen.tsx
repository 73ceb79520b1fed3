import { type ReactElement, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Sparkline } from "../../components/charts/Sparkline";
import { Banner, Button, IconButton, Pill, Screen, TitleBlock } from "../../components/common";
import { useCardContentWidth } from "../../hooks/useCardContentWidth";
import type { RouteProps } from "../../navigation/routes";
import { useServices } from "../../services/ServicesContext";
import { useStoreState } from "../../store/StoreContext";
import { useTheme } from "../../theme/ThemeProvider";
import { PURCHASE_NOTICES } from "../shared/usePurchase";
import { ProFeatureList } from "./components/ProFeatureList";
import { PurchaseControls } from "./components/PurchaseControls";

const ILLUSTRATION_VALUES = Array.from({ length: 31 }, (_, yearIndex) => 1.06 ** yearIndex);
const ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO = 0.09;

export function PaywallScreen({ navigation, route }: RouteProps<"Paywall">): ReactElement {
  const { tw } = useTheme();
  const { purchases } = useServices();
  const insets = useSafeAreaInsets();
  const illustrationWidth = useCardContentWidth();
  const illustrationHeight = useWindowDimensions().height * ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO;
  const isPro = useStoreState((state) => state.isPro);
  const { closesOnUnlock } = route.params;

  useEffect(() => {
    if (isPro && closesOnUnlock && navigation.isFocused()) navigation.goBack();
  }, [isPro, closesOnUnlock, navigation]);

  function renderFooter(): ReactElement {
    if (isPro) return <Button label="Done" onPress={navigation.goBack} />;
    return purchases ? (
      <PurchaseControls purchases={purchases} />
    ) : (
      <Banner {...PURCHASE_NOTICES.unavailable} />
    );
  }

  return (
    <Screen
      variant="glow"
      header={
        <View style={[tw`px-4 pt-2`, { marginTop: insets.top }]}>
          <IconButton variant="filled" icon="close" label="Close" onPress={navigation.goBack} />
        </View>
      }
      footer={renderFooter()}
    >
      <TitleBlock
        badge={<Pill color="amber" icon="sparkles" label="KEEPRATE PRO" />}
        titleLines={
          isPro ? ["Pro is yours.", "Thank you!"] : ["See how many years", "each choice buys you"]
        }
      />
      <View style={tw`items-center`}>
        <Sparkline
          values={ILLUSTRATION_VALUES}
          width={illustrationWidth}
          height={illustrationHeight}
        />
      </View>
      <ProFeatureList />
    </Screen>
  );
}
