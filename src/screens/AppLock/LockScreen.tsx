import { type ReactElement, useEffect } from "react";
import { BackHandler, View } from "react-native";

import type { AppLock } from "./useAppLock";
import { Button, Screen, TitleBlock } from "../../components/common";
import { useTheme } from "../../theme/ThemeProvider";
import { AUTHENTICATION_MESSAGES } from "../shared/authenticationMessages";
import { BrandMark } from "../shared/BrandMark";

export function LockScreen({ status, lastResult, requestUnlock }: AppLock): ReactElement {
  const { tw } = useTheme();
  const isLocked = status === "locked";

  // Android Back leaves the app instead of closing the screens under the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      variant="glow"
      errorMessage={lastResult && AUTHENTICATION_MESSAGES[lastResult]}
      footer={
        isLocked && <Button icon="lock-open-outline" label="Unlock" onPress={requestUnlock} />
      }
    >
      <View style={tw`grow justify-center`}>
        <TitleBlock
          badge={<BrandMark size={96} variant="standard" />}
          titleLines={[isLocked ? "Keeprate is locked" : "Keeprate"]}
          message={isLocked ? "Unlock it the way you unlock your phone." : undefined}
        />
      </View>
    </Screen>
  );
}
