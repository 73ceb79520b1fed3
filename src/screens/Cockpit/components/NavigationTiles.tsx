import type { ReactElement } from "react";
import { View } from "react-native";

import { type IconName, IconTile, Text, Touchable } from "../../../components/common";
import { useStackNavigation } from "../../../navigation/routes";
import { type ColorName, PRO_BADGE_COLOR } from "../../../theme/palettes";
import { useTheme } from "../../../theme/ThemeProvider";
import { useProGate } from "../../shared/useProGate";

interface NavigationTileProps {
  label: string;
  icon: IconName;
  color: ColorName;
  hasProBadge?: boolean;
  onPress(): void;
}

function NavigationTile({
  label,
  icon,
  color,
  hasProBadge,
  onPress,
}: NavigationTileProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={hasProBadge ? `${label}, Pro` : label}
      onPress={onPress}
      style={tw`min-w-15 grow items-center gap-1.5`}
    >
      <View>
        <IconTile icon={icon} color={color} size="medium" />
        {hasProBadge && (
          <View
            style={[
              tw`absolute -right-3.5 -top-1.5 rounded-md px-1.5`,
              { backgroundColor: PRO_BADGE_COLOR },
            ]}
          >
            <Text
              variant="label"
              color="onHeroAccent"
              allowFontScaling={false}
              style={{ letterSpacing: 0 }}
            >
              Pro
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color="secondary" style={tw`min-w-16 text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}

export function NavigationTiles(): ReactElement {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { isPro, requirePro } = useProGate();
  return (
    <View style={tw`flex-row flex-wrap gap-y-4 py-1`}>
      <NavigationTile
        label="Monthly Close"
        icon="create-outline"
        color="accent"
        onPress={() => navigation.navigate("MonthlyClose")}
      />
      <NavigationTile
        label="Pulse"
        icon="pulse-outline"
        color="violet"
        onPress={() => navigation.navigate("Pulse")}
      />
      <NavigationTile
        label="Trajectory"
        icon="trending-up"
        color="amber"
        hasProBadge={!isPro}
        onPress={() => requirePro(() => navigation.navigate("Trajectory"))}
      />
      <NavigationTile
        label="Settings"
        icon="settings-outline"
        color="blue"
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}
