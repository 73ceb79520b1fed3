import type { ReactElement } from "react";
import { View } from "react-native";

import {
  Header,
  HeroCard,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from "../../components/common";
import type { RouteProps } from "../../navigation/routes";
import { useServices } from "../../services/ServicesContext";
import { useTheme } from "../../theme/ThemeProvider";
import { BrandMark } from "../shared/BrandMark";

export function AboutScreen({ navigation }: RouteProps<"About">): ReactElement {
  const { tw } = useTheme();
  const { appVersion } = useServices();
  return (
    <Screen header={<Header title="About" />}>
      <HeroCard style={tw`flex-row items-center gap-4`}>
        <BrandMark size={60} />
        <View style={tw`flex-1`}>
          <Text variant="figure" color="heroText">
            Keeprate
          </Text>
          <Text color="heroMuted">Version {appVersion}</Text>
        </View>
      </HeroCard>
      <SectionHeader title="Your data" />
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Stored on this phone"
          subtitle="Your months, spending, net worth, settings and Pro status are in one database in the app's private storage."
        />
        <ListRow
          icon="shield-checkmark-outline"
          iconColor="violet"
          title="Sent nowhere"
          subtitle="There is no account, server, advertising or tracking. Only buying or restoring Pro contacts the app store."
        />
        <ListRow
          icon="cloud-offline-outline"
          iconColor="amber"
          title="Not in your cloud backup"
          subtitle="Your phone's cloud backup does not include it. Save a backup file before you change phones."
          onPress={() => navigation.navigate("Backup")}
        />
      </ListGroup>
      <SectionHeader title="Credits" />
      <ListGroup>
        <ListRow
          title="Market history"
          subtitle="Robert Shiller's US stock, bond and inflation data since 1871"
        />
        <ListRow title="Typeface" subtitle="Plus Jakarta Sans, under the SIL Open Font License" />
        <ListRow title="Icons" subtitle="Ionicons, under the MIT License" />
        <ListRow title="Built with" subtitle="Expo, React Native and SQLite" />
      </ListGroup>
    </Screen>
  );
}
