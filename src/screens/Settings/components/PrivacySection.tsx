import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Banner, ListGroup, SectionHeader, SwitchRow } from "../../../components/common";
import { assertValid } from "../../../domain/validation";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../services/ServicesContext";
import { savePreferences } from "../../../store/settingsActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { AUTHENTICATION_MESSAGES } from "../../shared/authenticationMessages";

// Android blanks the app switcher with the same flag that blocks screenshots.
const APP_LOCK_SUBTITLE =
  Platform.OS === "android"
    ? "Uses your screen lock and blocks screenshots"
    : "Uses your face, finger or passcode";

export function PrivacySection(): ReactElement {
  const store = useStore();
  const { appLock } = useServices();
  const preferences = useStoreState((state) => state.preferences);
  const { errorMessage, runAction } = useAsyncAction();

  async function saveAppLock(isAppLockEnabled: boolean): Promise<void> {
    const result = await appLock.authenticate(
      `Turn ${isAppLockEnabled ? "on" : "off"} the app lock`,
    );
    const isGranted = result === "success" || (result === "noPasscode" && !isAppLockEnabled);
    if (isGranted) await savePreferences(store, { isAppLockEnabled });
    else assertValid(AUTHENTICATION_MESSAGES[result]);
  }

  return (
    <>
      <SectionHeader title="Privacy" />
      {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <ListGroup>
        <SwitchRow
          icon="finger-print"
          title="App lock"
          subtitle={APP_LOCK_SUBTITLE}
          isOn={preferences.isAppLockEnabled}
          onChange={(isOn) => runAction(() => saveAppLock(isOn))}
        />
        <SwitchRow
          icon="eye-off-outline"
          iconColor="violet"
          title="Hide amounts"
          subtitle="Rates and dates stay visible"
          isOn={preferences.areAmountsHidden}
          onChange={(areAmountsHidden) =>
            runAction(() => savePreferences(store, { areAmountsHidden }))
          }
        />
      </ListGroup>
    </>
  );
}
