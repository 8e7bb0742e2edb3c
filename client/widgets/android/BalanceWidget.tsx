import type { ReactElement } from "react";
import { FlexWidget, SvgWidget } from "react-native-android-widget";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { estimateSerifWidth } from "@/constants/typography";
import { buildAddToListUrl, buildListUrl } from "@/domain/deepLinks";
import { drawStroke } from "@/illustrations/drawings/primitives";
import { buildSvgDocument } from "@/illustrations/svgDocument";

import type { BalanceContent } from "./listWidgetContent";
import {
  getCoverSize,
  WidgetCard,
  WidgetImage,
  WidgetText,
  type WidgetLayout,
} from "./widgetParts";

interface BalanceWidgetProps {
  content: BalanceContent;
  layout: WidgetLayout;
}

const SMALL_COVER_SIZE = 28;
/** How far the + button's touch target extends past its circle, into the card's padding. */
const BUTTON_INSET = 6;
const MAX_AMOUNT_FONT_SIZE = 50;
/** The serif face's line height with Android's font padding, in em. */
const SERIF_LINE_HEIGHT = 1.32;
const BAR_HEIGHT = 8;
const CAPTION_HEIGHT = 24;
const CAPTION_FONT_SIZE = { min: 10, max: 13 };
/** The mean advance width of a caption character, in em. */
const CAPTION_CHARACTER_WIDTH = 0.5;

function describeBalance({ list, balance, day }: BalanceContent): string {
  return [list.name, balance.spokenText, day.timeLeft, day.dailyAmount].filter(Boolean).join(", ");
}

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
function Figures({ content, layout }: BalanceWidgetProps): ReactElement {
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

function AddButton({ content: { list }, layout: { colors } }: BalanceWidgetProps): ReactElement {
  const markup = `<circle cx="60" cy="60" r="44" fill="${colors.accent}"/>${drawStroke("M60 44v32M44 60h32", colors.surface, 5)}`;
  const size = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: buildAddToListUrl(list.id) }}
      accessibilityLabel={`Add entry to ${list.name}`}
      style={{ ...size, borderRadius: MIN_TOUCH_SIZE / 2 }}
    >
      <SvgWidget svg={buildSvgDocument(markup)} style={size} />
    </FlexWidget>
  );
}

function SmallBalanceWidget({ content, layout }: BalanceWidgetProps): ReactElement {
  const { list } = content;

  return (
    <WidgetCard
      layout={layout}
      url={buildListUrl(list.id)}
      accessibilityLabel={describeBalance(content)}
      style={{ justifyContent: "space-between" }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", flexGap: SPACING.sm }}>
        <WidgetImage
          imageName={list.imageName}
          size={SMALL_COVER_SIZE}
          borderRadius={SMALL_COVER_SIZE / 2}
        />
        <WidgetText
          face="sansStrong"
          text={list.name}
          color={layout.colors.textPrimary}
          width={layout.width - SMALL_COVER_SIZE - SPACING.sm}
        />
      </FlexWidget>
      <Figures content={content} layout={{ ...layout, height: layout.height - SMALL_COVER_SIZE }} />
    </WidgetCard>
  );
}

function MediumBalanceWidget({ content, layout }: BalanceWidgetProps): ReactElement {
  const { list } = content;
  const coverSize = getCoverSize(layout);
  const width = layout.width - coverSize - layout.padding;

  return (
    <WidgetCard
      layout={layout}
      url={buildListUrl(list.id)}
      accessibilityLabel={describeBalance(content)}
      style={{
        flexDirection: "row",
        alignItems: "center",
        flexGap: layout.padding,
        paddingVertical: 0,
        paddingRight: layout.padding - BUTTON_INSET,
      }}
    >
      <WidgetImage imageName={list.imageName} size={coverSize} borderRadius={RADIUS.cover} />
      <FlexWidget style={{ width: width + BUTTON_INSET, paddingBottom: BUTTON_INSET }}>
        <FlexWidget style={{ flexDirection: "row", alignItems: "center" }}>
          <WidgetText
            face="sansStrong"
            text={list.name}
            fontSize={15}
            color={layout.colors.textPrimary}
            width={width + BUTTON_INSET - MIN_TOUCH_SIZE}
          />
          <AddButton content={content} layout={layout} />
        </FlexWidget>
        <Figures
          content={content}
          layout={{ ...layout, width, height: layout.height + BUTTON_INSET - MIN_TOUCH_SIZE }}
        />
      </FlexWidget>
    </WidgetCard>
  );
}

export function BalanceWidget(props: BalanceWidgetProps): ReactElement {
  return props.layout.isMedium ? (
    <MediumBalanceWidget {...props} />
  ) : (
    <SmallBalanceWidget {...props} />
  );
}
