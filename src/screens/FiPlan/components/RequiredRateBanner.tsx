import { memo, type ReactElement } from "react";

import { Banner } from "../../../components/common";
import type { ForecastBasis } from "../../../domain/fiForecast";
import { findRequiredSavingsRatePct } from "../../../domain/fiPlan";

export const RequiredRateBanner = memo(function RequiredRateBanner({
  basis,
}: {
  basis: ForecastBasis;
}): ReactElement {
  const ratePct = findRequiredSavingsRatePct(basis);
  return (
    <Banner
      variant="info"
      message={
        ratePct === null
          ? "On this income, no savings rate gets there within 50 years, because the debt grows too."
          : `Saving ${ratePct}% of your income would get you there within 50 years.`
      }
    />
  );
});
