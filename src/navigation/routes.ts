import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp, StackScreenProps } from "@react-navigation/stack";

import type { YearMonth } from "../domain/yearMonth";

export type RouteParameters = {
  Onboarding: undefined;
  OnboardingCurrency: undefined;
  OnboardingNetWorth: { currency: string };
  /** `netWorth` is a decimal string, because route parameters must be serializable. */
  OnboardingTarget: { currency: string; netWorth: string };
  Cockpit: undefined;
  MonthlyClose: undefined;
  Months: undefined;
  MonthDetail: YearMonth;
  Pulse: undefined;
  FiPlan: undefined;
  Guide: undefined;
  Trajectory: undefined;
  RateCard: YearMonth;
  Paywall: { closesOnUnlock: boolean };
  Settings: undefined;
  About: undefined;
  ImportMonths: undefined;
  ImportSpending: YearMonth;
  Backup: undefined;
  Restore: undefined;
};

export type RouteProps<Name extends keyof RouteParameters> = StackScreenProps<
  RouteParameters,
  Name
>;

export function useStackNavigation(): StackNavigationProp<RouteParameters> {
  return useNavigation();
}
