import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Pill, Text } from "../../../components/common";
import { useTheme } from "../../../theme/ThemeProvider";

interface ExpectedColumnsProps {
  names: readonly string[];
  optionalName: string;
}

export function ExpectedColumns({ names, optionalName }: ExpectedColumnsProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`items-center gap-2.5`}>
      <Text variant="label" color="muted" style={tw`text-center`}>
        Columns, in any order
      </Text>
      <View style={tw`flex-row flex-wrap justify-center gap-2 self-stretch`}>
        {names.map((name) => (
          <Pill key={name} color="blue" label={name} />
        ))}
        <Pill color="muted" label={`${optionalName} (optional)`} />
      </View>
    </Card>
  );
}
