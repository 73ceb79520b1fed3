import type { AuthenticationResult } from "../../services/appLock";

export const AUTHENTICATION_MESSAGES: Record<AuthenticationResult, string | null> = {
  success: null,
  cancelled: null,
  lockedOut: "Too many attempts. Lock your phone, unlock it with its passcode, then try again.",
  noPasscode: "Set a passcode in your phone's settings first.",
  failed: "Your phone could not confirm it's you. Try again.",
};
