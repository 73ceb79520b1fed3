import { authenticateAsync, type LocalAuthenticationError } from "expo-local-authentication";
import { Platform } from "react-native";

import { appSwitcherProtectionModule } from "../../../modules/app-switcher-protection";
import type { AppLockService, AuthenticationResult } from "../appLock";

function mapAuthenticationError(error: LocalAuthenticationError): AuthenticationResult {
  switch (error) {
    case "user_cancel":
    case "system_cancel":
    case "app_cancel":
      return "cancelled";
    case "lockout":
      return "lockedOut";
    case "passcode_not_set":
      return "noPasscode";
    case "not_enrolled":
      // On Android it means no PIN, pattern or password. On iOS it means only no biometrics.
      return Platform.OS === "android" ? "noPasscode" : "failed";
    default:
      return "failed";
  }
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  try {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return result.success ? "success" : mapAuthenticationError(result.error);
  } catch {
    return "failed";
  }
}

async function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  await appSwitcherProtectionModule?.setEnabled(isEnabled);
}

export const deviceAppLock: AppLockService = { authenticate, setAppSwitcherProtection };
