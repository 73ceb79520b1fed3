import type { FiForecast } from "../domain/fiForecast";
import type { DraftMonth, LockedMonth } from "../domain/month";
import type { NetWorthSnapshot } from "../domain/netWorth";
import type { Preferences } from "../domain/preferences";
import type { Settings } from "../domain/settings";
import type { YearMonth } from "../domain/yearMonth";
import type { DeviceLocale } from "../services/services";

/** The part of the state that mirrors the database. */
export interface StoredState {
  /** Null before onboarding. */
  readonly settings: Settings | null;
  readonly preferences: Preferences;
  readonly isPro: boolean;
  /** In ascending id order. The last is the current net worth. */
  readonly snapshots: readonly NetWorthSnapshot[];
  /** In calendar order, without gaps. */
  readonly lockedMonths: readonly LockedMonth[];
  readonly draft: DraftMonth | null;
}

/** Read from the device at start-up and on each return to the foreground. */
export interface DeviceState {
  readonly today: Date;
  readonly currentMonth: YearMonth;
  readonly locale: DeviceLocale;
}

export interface StoreState extends StoredState, DeviceState {
  readonly forecast: FiForecast;
  /** The forecast before the latest lock; null once anything else has changed the forecast. */
  readonly forecastBeforeLock: FiForecast | null;
}
