import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";

import { estimateSerifWidth } from "@/constants/typography";

import type { BalanceContent } from "./listWidgetContent";
import { WidgetText, type WidgetLayout } from "./widgetParts";

export interface BalanceWidgetProps {
  content: BalanceContent;
  layout: WidgetLayout;
}

const MAX_AMOUNT_FONT_SIZE = 50;
/** The serif face's line height with Android's font padding, in em. */
const SERIF_LINE_HEIGHT = 1.32;
const BAR_HEIGHT = 8;
const CAPTION_HEIGHT = 25;
const CAPTION_FONT_SIZE = { min: 10, max: 13 };
/** The mean advance width of a caption character, in em. */
const CAPTION_CHARACTER_WIDTH = 0.5;

/** Shrinks the daily amount to fit, and omits it rather than cutting off its digits. */
function Caption({ content: { day }, layout }: BalanceWidgetProps): ReactElement {
  const fullText = [day.timeLeft, layout.isMedium && day.dailyAmount].filter(Boolean).join(" · ");
  const fittingSize = Math.floor(layout.width / (fullText.length * CAPTION_CHARACTER_WIDTH));
  const isLegible = fittingSize >= CAPTION_FONT_SIZE.min;

  return (
    <WidgetText
      face="sans"
      text={isLegible ? fullText : day.timeLeft}
      fontSize={isLegible ? Math.min(fittingSize, CAPTION_FONT_SIZE.max) : CAPTION_FONT_SIZE.max}
      color={layout.colors.textSecondary}
      marginTop={6}
    />
  );
}

/** The amount, its bar and its caption, sized to fit `layout`. */
export function BalanceFigures({ content, layout }: BalanceWidgetProps): ReactElement {
  const { colors, width, height } = layout;
  const { whole, fraction, suffix, fillRatio } = content.balance;
  const fontSize = Math.floor(
    Math.min(
      MAX_AMOUNT_FONT_SIZE,
      width / estimateSerifWidth(whole + fraction + suffix),
      (height - BAR_HEIGHT - CAPTION_HEIGHT) / SERIF_LINE_HEIGHT,
    ),
  );
  const barStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  const fillWidth = Math.max(BAR_HEIGHT, Math.round(width * fillRatio));

  return (
    <FlexWidget style={{ width }}>
      <FlexWidget style={{ flexDirection: "row" }}>
        <WidgetText face="serif" text={whole} fontSize={fontSize} color={colors.textPrimary} />
        <WidgetText face="serif" text={fraction} fontSize={fontSize} color={colors.textSecondary} />
        <WidgetText face="serif" text={suffix} fontSize={fontSize} color={colors.textPrimary} />
      </FlexWidget>
      <FlexWidget style={{ ...barStyle, width, backgroundColor: colors.surfaceVariant }}>
        {fillRatio > 0 && (
          <FlexWidget style={{ ...barStyle, width: fillWidth, backgroundColor: colors.accent }} />
        )}
      </FlexWidget>
      <Caption content={content} layout={layout} />
    </FlexWidget>
  );
}
