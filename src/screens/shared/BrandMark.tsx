import type { ReactElement } from "react";

import { RateRing, type RateRingProps } from "../../components/common";

const ARC_PCT = 66;

export function BrandMark(ringProps: Pick<RateRingProps, "size" | "variant">): ReactElement {
  return <RateRing ratePct={ARC_PCT} {...ringProps} />;
}
