export type AuthenticationResult = "success" | "cancelled" | "lockedOut" | "noPasscode" | "failed";

export interface AppLockService {
  /** Asks for biometrics, or the phone's passcode as the fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Has the system blank the app's preview in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
