import { buildRateDistribution } from "./distributionContent";
import { buildBestAndWorst } from "./extremesContent";
import { buildIncomeGrowth } from "./incomeGrowthContent";
import type { InsightContent, InsightInput } from "./insightContent";
import { buildWorstOverspend } from "./overspendContent";
import {
  buildFlexFundGrowth,
  buildIncomeTrajectory,
  buildRateTrend,
  buildSpendingPattern,
  type TrendInput,
} from "./trendContent";
import type { InsightMode } from "../../../domain/settings";

interface InsightBuilders {
  /** Time series over a selectable range. */
  readonly trends: readonly ((input: TrendInput) => InsightContent)[];
  /** Figures over the whole history. */
  readonly summaries: readonly ((input: InsightInput) => InsightContent)[];
}

const BEGINNER_TRENDS = [buildRateTrend, buildIncomeTrajectory, buildSpendingPattern];

/** The cards of each mode, in display order. */
export const INSIGHT_BUILDERS: Record<InsightMode, InsightBuilders> = {
  beginner: { trends: BEGINNER_TRENDS, summaries: [] },
  expert: {
    trends: [...BEGINNER_TRENDS, buildFlexFundGrowth],
    summaries: [buildWorstOverspend, buildIncomeGrowth, buildRateDistribution, buildBestAndWorst],
  },
};
