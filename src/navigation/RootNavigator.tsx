import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { type ReactElement, useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { RouteParameters } from "./routes";
import { AboutScreen } from "../screens/About/AboutScreen";
import { BackupScreen } from "../screens/Backup/BackupScreen";
import { CockpitScreen } from "../screens/Cockpit/CockpitScreen";
import { FiPlanScreen } from "../screens/FiPlan/FiPlanScreen";
import { GuideScreen } from "../screens/Guide/GuideScreen";
import { ImportMonthsScreen } from "../screens/Import/ImportMonthsScreen";
import { ImportSpendingScreen } from "../screens/Import/ImportSpendingScreen";
import { MonthDetailScreen } from "../screens/MonthDetail/MonthDetailScreen";
import { MonthlyCloseScreen } from "../screens/MonthlyClose/MonthlyCloseScreen";
import { MonthsScreen } from "../screens/Months/MonthsScreen";
import { CurrencyStepScreen } from "../screens/Onboarding/CurrencyStepScreen";
import { NetWorthStepScreen } from "../screens/Onboarding/NetWorthStepScreen";
import { TargetStepScreen } from "../screens/Onboarding/TargetStepScreen";
import { WelcomeScreen } from "../screens/Onboarding/WelcomeScreen";
import { PaywallScreen } from "../screens/Paywall/PaywallScreen";
import { PulseScreen } from "../screens/Pulse/PulseScreen";
import { RateCardScreen } from "../screens/RateCard/RateCardScreen";
import { RestoreScreen } from "../screens/Restore/RestoreScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
import { TrajectoryScreen } from "../screens/Trajectory/TrajectoryScreen";
import { useStoreState } from "../store/StoreContext";
import { useTheme } from "../theme/ThemeProvider";

const Stack = createStackNavigator<RouteParameters>();

const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Onboarding" component={WelcomeScreen} />
    <Stack.Screen name="OnboardingCurrency" component={CurrencyStepScreen} />
    <Stack.Screen name="OnboardingNetWorth" component={NetWorthStepScreen} />
    <Stack.Screen name="OnboardingTarget" component={TargetStepScreen} />
  </>
);

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Cockpit" component={CockpitScreen} />
    <Stack.Screen name="MonthlyClose" component={MonthlyCloseScreen} />
    <Stack.Screen name="Months" component={MonthsScreen} />
    <Stack.Screen name="MonthDetail" component={MonthDetailScreen} />
    <Stack.Screen name="Pulse" component={PulseScreen} />
    <Stack.Screen name="FiPlan" component={FiPlanScreen} />
    <Stack.Screen name="Guide" component={GuideScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="ImportMonths" component={ImportMonthsScreen} />
    <Stack.Screen name="ImportSpending" component={ImportSpendingScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </>
);

/** Keeps the iOS back swipe within the gutter, clear of the slider's thumb at 0%. */
const TRAJECTORY_OPTIONS = { gestureResponseDistance: 16 };

/** Registered only with the entitlement, so that no navigation can open them without it. */
const PRO_SCREENS = (
  <>
    <Stack.Screen name="Trajectory" component={TrajectoryScreen} options={TRAJECTORY_OPTIONS} />
    <Stack.Screen name="RateCard" component={RateCardScreen} />
  </>
);

export function RootNavigator(): ReactElement {
  const { colorScheme, palette, tw } = useTheme();
  const isOnboarded = useStoreState((state) => state.settings !== null);
  const isPro = useStoreState((state) => state.isPro);
  const animation = useReducedMotion() ? "none" : undefined;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [colorScheme, palette],
  );

  // The key unmounts the main screens at once when the settings that they read are deleted.
  return (
    <NavigationContainer key={String(isOnboarded)} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: tw`flex-1`, animation }}>
        {isOnboarded ? MAIN_SCREENS : ONBOARDING_SCREENS}
        {isPro && PRO_SCREENS}
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
