import type { AxisTick } from "./chartData";
import {
  addMonths,
  getMonthOrdinal,
  MONTHS_PER_YEAR,
  type YearMonth,
} from "../../domain/yearMonth";
import { formatShortMonthName } from "../../utils/formatDate";

const TICK_INTERVALS_IN_MONTHS = [1, 2, 3, 6, 12, 24, 60, 120, 240];
const MAX_TICK_INTERVAL_IN_MONTHS = 600;
const MIN_TICK_SPACING = 52;
const MIN_CATEGORY_WIDTH = 32;

/** Returns round ticks for a chart whose positions are months since `firstMonth`. */
export function createMonthTicks(
  firstMonth: YearMonth,
  monthCount: number,
  plotWidth: number,
): AxisTick[] {
  const monthWidth = plotWidth / monthCount;
  const interval =
    TICK_INTERVALS_IN_MONTHS.find((candidate) => candidate * monthWidth >= MIN_TICK_SPACING) ??
    MAX_TICK_INTERVAL_IN_MONTHS;
  const firstPosition = (interval - (getMonthOrdinal(firstMonth) % interval)) % interval;

  const ticks: AxisTick[] = [];
  for (let position = firstPosition; position < monthCount; position += interval) {
    const { year, month } = addMonths(firstMonth, position);
    const showsYear = month === 1 && monthCount > MONTHS_PER_YEAR;
    ticks.push({ position, label: showsYear ? String(year) : formatShortMonthName(month) });
  }
  return ticks;
}

/** Returns a tick for every label, each cut to its initial when the labels would overlap. */
export function createCategoryTicks(labels: readonly string[], plotWidth: number): AxisTick[] {
  const hasRoom = plotWidth / labels.length >= MIN_CATEGORY_WIDTH;
  return labels.map((label, position) => ({ position, label: hasRoom ? label : label[0] }));
}
