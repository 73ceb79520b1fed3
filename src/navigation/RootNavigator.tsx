import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { type ReactElement, useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { RouteParameters } from "./routes";
import { CockpitScreen } from "../screens/Cockpit/CockpitScreen";
import { MonthDetailScreen } from "../screens/MonthDetail/MonthDetailScreen";
import { MonthlyCloseScreen } from "../screens/MonthlyClose/MonthlyCloseScreen";
import { MonthsScreen } from "../screens/Months/MonthsScreen";
import { CurrencyStepScreen } from "../screens/Onboarding/CurrencyStepScreen";
import { NetWorthStepScreen } from "../screens/Onboarding/NetWorthStepScreen";
import { TargetStepScreen } from "../screens/Onboarding/TargetStepScreen";
import { WelcomeScreen } from "../screens/Onboarding/WelcomeScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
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
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);

export function RootNavigator(): ReactElement {
  const { colorScheme, palette, tw } = useTheme();
  const isOnboarded = useStoreState((state) => state.settings !== null);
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
