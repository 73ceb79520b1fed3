import type { YearMonth } from "../src/domain/yearMonth";

export const SAMPLE_FIRST_MONTH: YearMonth = { year: 2024, month: 10 };
export const SAMPLE_TARGET_PCT = 42;
export const SAMPLE_NET_WORTH = 182_400;

/** Synthetic figures for consecutive months. */
export const SAMPLE_MONTHS: readonly (readonly [income: number, spent: number])[] = [
  [5200, 2932.22],
  [5200, 2998.86],
  [5200, 3738.75],
  [5450, 2926.59],
  [5450, 2491.64],
  [6850, 2767.47],
  [5450, 3071.19],
  [5450, 2781.68],
  [5450, 2959.65],
  [5450, 3621.93],
  [5450, 3018.01],
  [5450, 3052.55],
  [5450, 2860.7],
  [5450, 2924.57],
  [5450, 3536.32],
  [5800, 2784.19],
  [5800, 2734.05],
  [7200, 2765.78],
  [5800, 2877.72],
  [5800, 2779.44],
  [5800, 3081.13],
  [5800, 3518.21],
  [5800, 3018.73],
  [5800, 3090.57],
  [5800, 2801.13],
  [5800, 3046.3],
];
