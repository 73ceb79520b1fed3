import { memo, type ReactElement } from "react";

import type { ColorName } from "../../theme/palettes";
import { useTheme } from "../../theme/ThemeProvider";
import { Text } from "../common";
import { AXIS_FONT_SIZE, estimateLabelWidth } from "./chartLayout";

export const LABEL_HEIGHT = 16;
/** Extra room on each side, so that a wide glyph is never truncated. */
const LABEL_PADDING = 8;

interface ChartLabelProps {
  label: string;
  /** The label's centre, or its right edge when `anchor` is "right". */
  x: number;
  centerY: number;
  anchor?: "center" | "right";
  color?: ColorName;
}

/** Its size is fixed, because the layout reserves room by character count. */
export const ChartLabel = memo(function ChartLabel({
  label,
  x,
  centerY,
  anchor = "center",
  color = "muted",
}: ChartLabelProps): ReactElement {
  const { tw } = useTheme();
  const width = estimateLabelWidth(label) + 2 * LABEL_PADDING;
  const left = anchor === "center" ? x - width / 2 : x - width;
  return (
    <Text
      variant={color === "muted" ? "caption" : "captionStrong"}
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        tw`absolute`,
        {
          left,
          top: centerY - LABEL_HEIGHT / 2,
          width,
          textAlign: anchor,
          fontSize: AXIS_FONT_SIZE,
          lineHeight: LABEL_HEIGHT,
        },
      ]}
    >
      {label}
    </Text>
  );
});
