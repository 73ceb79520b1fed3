import type { AppLockService } from "./appLock";
import type { FileService } from "./files";
import type { PurchaseService } from "./purchases";
import type { ReminderService } from "./reminders";
import type { DatabaseConnection } from "../database/connection";

export interface Clock {
  getNow(): Date;
}

export interface DeviceLocale {
  /** BCP 47 tag for formatting amounts. */
  readonly languageTag: string;
  readonly decimalSeparator: string;
  readonly currencyCode: string | null;
}

export interface HapticsService {
  notifySuccess(): void;
  notifySelection(): void;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  openDatabase(): Promise<DatabaseConnection>;
  getLocale(): DeviceLocale;
  hideSplashScreen(): void;
  /** Applies the app's colour scheme to system controls. "unspecified" follows the system. */
  setNativeColorScheme(colorScheme: "dark" | "light" | "unspecified"): void;
  readonly appVersion: string;
  readonly clock: Clock;
  readonly haptics: HapticsService;
  readonly files: FileService;
  readonly appLock: AppLockService;
  readonly reminders: ReminderService;
  /** Null where Pro cannot be sold. */
  readonly purchases: PurchaseService | null;
}
