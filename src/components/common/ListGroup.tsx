import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { useTheme } from "../../theme/ThemeProvider";

/** Rows in one card, with dividers. A long list uses `VirtualList` instead. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={tw`py-0`}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && tw`border-t border-border`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
