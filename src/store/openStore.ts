import { createStore, type StoreApi } from "zustand/vanilla";

import { loadStoredState } from "./loadStoredState";
import { getLatestSnapshot } from "./selectors";
import type { DeviceState, StoredState, StoreState } from "./state";
import type { DatabaseConnection } from "../database/connection";
import { prepareDatabase } from "../database/prepareDatabase";
import { runTransaction } from "../database/runTransaction";
import { createTaskQueue } from "../database/taskQueue";
import { calculateFiForecast, type FiForecast } from "../domain/fiForecast";
import { getLocalMonth } from "../domain/yearMonth";
import type { Services } from "../services/services";

export type StateChanges = Partial<StoredState & Pick<StoreState, "forecastBeforeLock">>;

type DatabaseTask<Result> = (connection: DatabaseConnection, state: StoreState) => Promise<Result>;

export interface Store extends Omit<StoreApi<StoreState>, "setState"> {
  readonly services: Services;
  /** Runs `task` on the database queue, outside a transaction. */
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction on the queue. Its changes apply only after the commit. */
  commit(task: DatabaseTask<StateChanges>): Promise<void>;
  refreshDeviceState(): void;
}

function readDeviceState(services: Services): DeviceState {
  const today = services.clock.getNow();
  return { today, currentMonth: getLocalMonth(today), locale: services.getLocale() };
}

function deriveForecast(state: StoredState): FiForecast {
  return state.settings
    ? calculateFiForecast(state.lockedMonths, getLatestSnapshot(state), state.settings)
    : { status: "noHistory" };
}

function applyChanges(state: StoreState, changes: StateChanges): StoreState {
  const nextState = { ...state, ...changes };
  const isForecastCurrent =
    nextState.lockedMonths === state.lockedMonths &&
    nextState.snapshots === state.snapshots &&
    nextState.settings?.allocation === state.settings?.allocation &&
    nextState.settings?.withdrawalRatePct === state.settings?.withdrawalRatePct;
  if (isForecastCurrent) return nextState;
  const forecastBeforeLock = changes.forecastBeforeLock ?? null;
  return { ...nextState, forecast: deriveForecast(nextState), forecastBeforeLock };
}

async function loadStore(services: Services, connection: DatabaseConnection): Promise<Store> {
  await prepareDatabase(connection);
  const storedState = await loadStoredState(connection);
  const queue = createTaskQueue();
  const { setState, ...readonlyApi } = createStore<StoreState>(() => ({
    ...storedState,
    ...readDeviceState(services),
    forecast: deriveForecast(storedState),
    forecastBeforeLock: null,
  }));

  function runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return queue.enqueue(() => task(connection, readonlyApi.getState()));
  }

  function commit(task: DatabaseTask<StateChanges>): Promise<void> {
    return runQuery(async (_, state) => {
      const changes = await runTransaction(connection, () => task(connection, state));
      setState((latestState) => applyChanges(latestState, changes));
    });
  }

  function refreshDeviceState(): void {
    setState(readDeviceState(services));
  }

  return { ...readonlyApi, services, runQuery, commit, refreshDeviceState };
}

/** Opens and migrates the database, and returns a store that mirrors it. */
export async function openStore(services: Services): Promise<Store> {
  const connection = await services.openDatabase();
  try {
    return await loadStore(services, connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
