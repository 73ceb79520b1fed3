import type { ReactElement } from "react";

import { Pill } from "../../components/common";

export function ProPill(): ReactElement {
  return <Pill color="amber" label="PRO" />;
}
