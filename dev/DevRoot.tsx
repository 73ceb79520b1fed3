import { type ReactElement, useMemo, useState } from "react";
import { Platform } from "react-native";

import { App } from "../App";
import { DevMenu } from "./DevMenu";
import { consumeQueryOptions, DEFAULT_OPTIONS, type DevOptions } from "./devOptions";
import { createDevServices } from "./devServices";

const IS_BROWSER = Platform.OS === "web";
const INITIAL_OPTIONS = IS_BROWSER ? consumeQueryOptions() : DEFAULT_OPTIONS;

export function DevRoot(): ReactElement {
  const [launch, setLaunch] = useState({ id: 0, options: INITIAL_OPTIONS });
  const services = useMemo(() => createDevServices(launch.options, IS_BROWSER), [launch]);

  function relaunchApp(options: DevOptions): void {
    setLaunch({ id: launch.id + 1, options });
  }

  return (
    <>
      <App key={launch.id} services={services} />
      {!IS_BROWSER && <DevMenu onApply={relaunchApp} />}
    </>
  );
}
