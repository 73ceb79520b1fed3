import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Header, type IconName, IconTile, Screen, Text } from "../../components/common";
import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";

interface GuideTopic {
  readonly title: string;
  readonly icon: IconName;
  readonly color: ColorName;
  readonly explanation: string;
  readonly formulas: readonly string[];
}

const TOPICS: readonly GuideTopic[] = [
  {
    title: "Savings rate",
    icon: "speedometer-outline",
    color: "accent",
    explanation:
      "The share of your take-home income that you keep. Raising it helps twice: you save more, and you need less to live on.",
    formulas: ["Saving = income − spending", "Rate = saving ÷ income"],
  },
  {
    title: "Flex Fund",
    icon: "swap-vertical-outline",
    color: "violet",
    explanation:
      "A running score of how far you are ahead of your target. Spend a lead in a later month without guilt, or leave it invested. It is not a separate account, and it is not added to your net worth.",
    formulas: ["Flex delta = saving − target saving", "Flex Fund = all flex deltas added up"],
  },
  {
    title: "The 4% rule",
    icon: "flag-outline",
    color: "amber",
    explanation:
      "Financial independence (FI) means your investments can pay for your life. In most of US history, taking out 4% of the starting sum each year lasted 30 years or more. For a longer retirement you can choose a lower rate.",
    formulas: ["FI number = yearly spending ÷ 4%", "FI date = when net worth reaches it"],
  },
];

export function GuideScreen(): ReactElement {
  const { tw } = useTheme();
  return (
    <Screen header={<Header title="Guide" subtitle="The three ideas behind Keeprate" />}>
      {TOPICS.map(({ title, icon, color, explanation, formulas }) => (
        <Card key={title} accessible tabIndex={0} style={tw`gap-3`}>
          <View style={tw`flex-row items-center gap-3`}>
            <IconTile icon={icon} color={color} />
            <Text role="heading" variant="title" style={tw`flex-1`}>
              {title}
            </Text>
          </View>
          <Text color="secondary">{explanation}</Text>
          <View style={tw`gap-1 rounded-xl bg-raised p-3`}>
            {formulas.map((formula) => (
              <Text key={formula} variant="link" color={color}>
                {formula}
              </Text>
            ))}
          </View>
        </Card>
      ))}
    </Screen>
  );
}
