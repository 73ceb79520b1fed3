import { CORE_STATES } from "./coreStates";
import { FILE_STATES } from "./fileStates";
import { INSIGHT_STATES } from "./insightStates";
import { SETTINGS_STATES } from "./settingsStates";
import { convertData, STATE_DATA } from "./stateData";

/**
 * Every screen in every state, by name. A state is reached by restoring `data`, opening the
 * preview with the dev `options`, pressing `buttons` in order and then calling `act`.
 */
export const SCREEN_STATES = {
  ...CORE_STATES,
  ...INSIGHT_STATES,
  ...SETTINGS_STATES,
  ...FILE_STATES,
};

export async function openScreenState(
  app,
  { data, options, isPro, buttons = [], act },
  conversion,
) {
  if (data) {
    const convertedData = conversion ? convertData(STATE_DATA[data], conversion) : STATE_DATA[data];
    await app.openWithData(convertedData, isPro ? { pro: 1 } : {});
  }
  if (options || !data) await app.open(options);
  await app.pressButtons(...buttons);
  await act?.(app);
}
