import type { ReactElement } from "react";
import Svg, { Path, Rect, type RectProps } from "react-native-svg";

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

function buildSignPath(month: LockedMonth, columnWidth: number): string {
  const centerX = (month.month - 0.5) * columnWidth;
  const minus = `M${centerX - SIGN_LENGTH / 2},${ROW_HEIGHT / 2}h${SIGN_LENGTH}`;
  return isBehindTarget(month)
    ? minus
    : `${minus}M${centerX},${(ROW_HEIGHT - SIGN_LENGTH) / 2}v${SIGN_LENGTH}`;
}

/** One year's cells. Each locked cell carries a plus or a minus, so colour is not the only cue. */
export function HeatmapCells({ months, draftMonth, columnWidth }: HeatmapCellsProps): ReactElement {
  const { palette } = useTheme();
  const cells = months.map((month) => ({ month, intensity: calculateHeatIntensity(month) }));

  function getCellPaint(calendarMonth: number): RectProps {
    if (calendarMonth === draftMonth?.month) return { fill: palette.muted, fillOpacity: 0.4 };
    const cell = cells.find(({ month }) => month.month === calendarMonth);
    if (!cell) return { fill: "none", stroke: palette.border };
    return {
      fill: isBehindTarget(cell.month) ? BEHIND_COLOR : AHEAD_COLOR,
      fillOpacity: getHeatOpacity(cell.intensity),
    };
  }

  function renderSigns(isBright: boolean): ReactElement | null {
    const signPaths = cells
      .filter(({ intensity }) => isBright === intensity > BRIGHT_INTENSITY)
      .map(({ month }) => buildSignPath(month, columnWidth));
    if (signPaths.length === 0) return null;
    return (
      <Path
        d={signPaths.join("")}
        stroke={isBright ? palette.onHeroAccent : palette.text}
        strokeWidth={1.6}
      />
    );
  }

  return (
    <Svg aria-hidden width={columnWidth * MONTHS_PER_YEAR} height={ROW_HEIGHT}>
      {CALENDAR_MONTHS.map((month) => (
        <Rect
          key={month}
          x={(month - 1) * columnWidth + CELL_GAP / 2}
          y={1}
          width={columnWidth - CELL_GAP}
          height={ROW_HEIGHT - 2}
          rx={6}
          {...getCellPaint(month)}
        />
      ))}
      {renderSigns(false)}
      {renderSigns(true)}
    </Svg>
  );
}
