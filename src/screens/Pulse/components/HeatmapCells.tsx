import { Fragment, type ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { calculateHeatIntensity } from "../../../domain/insights/heatmap";
import type { LockedMonth } from "../../../domain/month";
import { isBehindTarget } from "../../../domain/monthFigures";
import { CALENDAR_MONTHS, MONTHS_PER_YEAR, type YearMonth } from "../../../domain/yearMonth";
import { AHEAD_COLOR, BEHIND_COLOR, getHeatOpacity } from "../../../theme/heatmapColors";
import { useTheme } from "../../../theme/ThemeProvider";

const ROW_HEIGHT = 36;
const CELL_GAP = 3;
const SIGN_LENGTH = 7;
/** Above this intensity a cell is bright in the dark scheme too, and needs a dark sign. */
const BRIGHT_INTENSITY = 0.55;

interface HeatmapCellsProps {
  months: readonly LockedMonth[];
  draftMonth: YearMonth | null;
  columnWidth: number;
}

/** One year's cells. Each locked cell carries a plus or a minus, so colour is not the only cue. */
export function HeatmapCells({ months, draftMonth, columnWidth }: HeatmapCellsProps): ReactElement {
  const { palette } = useTheme();

  function renderCell(calendarMonth: number): ReactElement {
    const centerX = (calendarMonth - 0.5) * columnWidth;
    const width = columnWidth - CELL_GAP;
    const frame = { x: centerX - width / 2, y: 1, width, height: ROW_HEIGHT - 2, rx: 6 };
    const lockedMonth = months.find(({ month }) => month === calendarMonth);
    if (calendarMonth === draftMonth?.month)
      return <Rect {...frame} fill={palette.muted} fillOpacity={0.4} />;
    if (!lockedMonth) return <Rect {...frame} fill="none" stroke={palette.border} />;

    const intensity = calculateHeatIntensity(lockedMonth);
    const isBehind = isBehindTarget(lockedMonth);
    const horizontalStroke = `M${centerX - SIGN_LENGTH / 2},${ROW_HEIGHT / 2}h${SIGN_LENGTH}`;
    const verticalStroke = `M${centerX},${(ROW_HEIGHT - SIGN_LENGTH) / 2}v${SIGN_LENGTH}`;
    return (
      <>
        <Rect
          {...frame}
          fill={isBehind ? BEHIND_COLOR : AHEAD_COLOR}
          fillOpacity={getHeatOpacity(intensity)}
        />
        <Path
          d={isBehind ? horizontalStroke : horizontalStroke + verticalStroke}
          stroke={intensity > BRIGHT_INTENSITY ? palette.onHeroAccent : palette.text}
          strokeWidth={1.6}
        />
      </>
    );
  }

  return (
    <Svg aria-hidden width={columnWidth * MONTHS_PER_YEAR} height={ROW_HEIGHT}>
      {CALENDAR_MONTHS.map((month) => (
        <Fragment key={month}>{renderCell(month)}</Fragment>
      ))}
    </Svg>
  );
}
