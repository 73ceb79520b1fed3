import { authenticateAsync } from "expo-local-authentication";
import { Platform } from "react-native";

import { deviceAppLock } from "./deviceAppLock";
import { appSwitcherProtectionModule } from "../../../modules/app-switcher-protection";

jest.mock("expo", () => ({ requireOptionalNativeModule: () => ({ setEnabled: jest.fn() }) }));
jest.mock("expo-local-authentication", () => ({ authenticateAsync: jest.fn() }));
jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));

describe("authenticate", () => {
  it("returns success when the system accepts the user", async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

    expect(await deviceAppLock.authenticate("Unlock")).toBe("success");
  });

  it.each([
    ["ios", "passcode_not_set", "noPasscode"],
    ["ios", "not_enrolled", "failed"],
    ["ios", "not_available", "failed"],
    ["ios", "authentication_failed", "failed"],
    ["ios", "user_cancel", "cancelled"],
    ["ios", "system_cancel", "cancelled"],
    ["android", "not_enrolled", "noPasscode"],
    ["android", "not_available", "failed"],
    ["android", "unknown", "failed"],
    ["android", "app_cancel", "cancelled"],
    ["android", "lockout", "lockedOut"],
  ] as const)("on %s maps %s to %s", async (platform, error, expectedResult) => {
    Platform.OS = platform;
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await deviceAppLock.authenticate("Unlock")).toBe(expectedResult);
  });

  it("returns failed when the native call rejects", async () => {
    jest.mocked(authenticateAsync).mockRejectedValue(new Error("MissingActivity"));

    expect(await deviceAppLock.authenticate("Unlock")).toBe("failed");
  });
});

describe("setAppSwitcherProtection", () => {
  it.each([true, false])("passes %s to the native module", async (isEnabled) => {
    await deviceAppLock.setAppSwitcherProtection(isEnabled);

    expect(appSwitcherProtectionModule?.setEnabled).toHaveBeenLastCalledWith(isEnabled);
  });
});
