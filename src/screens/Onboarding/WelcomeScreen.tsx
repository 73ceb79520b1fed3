import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  Button,
  Card,
  Icon,
  Pill,
  RateRing,
  Screen,
  Text,
  TitleBlock,
} from "../../components/common";
import type { RouteProps } from "../../navigation/routes";
import { useTheme } from "../../theme/ThemeProvider";

const PRIVACY_STATEMENTS = [
  "No account and no bank connection",
  "No ads, tracking or subscription",
  "Your figures stay on this phone",
];
const ILLUSTRATION = { ratePct: 64, targetPct: 42 };
const RING_TO_WINDOW_HEIGHT_RATIO = 0.23;

export function WelcomeScreen({ navigation }: RouteProps<"Onboarding">): ReactElement {
  const { tw } = useTheme();
  const ringSize = useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO;
  return (
    <Screen
      variant="glow"
      footer={
        <>
          <Button label="Get started" onPress={() => navigation.navigate("OnboardingCurrency")} />
          <Button
            variant="plain"
            label="Restore from a backup"
            onPress={() => navigation.navigate("Restore")}
          />
        </>
      }
    >
      <View aria-hidden style={tw`grow items-center justify-center`}>
        <RateRing variant="standard" size={ringSize} {...ILLUSTRATION}>
          <Text variant="display" style={{ fontSize: ringSize / 4.4, lineHeight: ringSize / 3.6 }}>
            {ILLUSTRATION.ratePct}%
          </Text>
          <Text variant="caption" color="muted" allowFontScaling={false}>
            kept
          </Text>
        </RateRing>
      </View>
      <TitleBlock
        badge={<Pill label="PRIVATE AND OFFLINE" />}
        titleLines={["Know what you keep.", "See when you're free."]}
        message="Close each month in a minute. Keeprate turns your savings rate into the date work becomes optional."
      />
      <Card style={tw`gap-2.5`}>
        {PRIVACY_STATEMENTS.map((statement) => (
          <View key={statement} style={tw`flex-row items-center gap-2.5`}>
            <Icon name="checkmark-circle" color="accent" size={18} />
            <Text style={tw`flex-1`}>{statement}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
