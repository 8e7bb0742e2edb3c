import type { ReactElement } from "react";
import { FlexWidget, SvgWidget } from "react-native-android-widget";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { buildAddToListUrl, buildListUrl } from "@/domain/deepLinks";
import { drawStroke } from "@/illustrations/drawings/primitives";
import { buildSvgDocument } from "@/illustrations/svgDocument";

import { BalanceFigures, type BalanceWidgetProps } from "./BalanceFigures";
import type { BalanceContent } from "./listWidgetContent";
import { getCoverSize, WidgetCard, WidgetImage, WidgetText } from "./widgetParts";

const SMALL_COVER_SIZE = 28;
/** How far the + button's touch target extends past its circle, into the card's padding. */
const BUTTON_INSET = 6;
const MIN_TWO_LINE_NAME_HEIGHT = 140;
/** Below this content width, the cover would truncate most list names. */
const MIN_WIDTH_WITH_COVER = 126;

function describeBalance({ list, balance, day }: BalanceContent): string {
  return [list.name, balance.spokenText, day.timeLeft, day.dailyAmount].filter(Boolean).join(", ");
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
  const hasCover = layout.width >= MIN_WIDTH_WITH_COVER;

  return (
    <WidgetCard
      layout={layout}
      url={buildListUrl(list.id)}
      accessibilityLabel={describeBalance(content)}
      style={{ justifyContent: "space-between" }}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", flexGap: SPACING.sm }}>
        {hasCover && (
          <WidgetImage
            imageName={list.imageName}
            size={SMALL_COVER_SIZE}
            borderRadius={SMALL_COVER_SIZE / 2}
          />
        )}
        <WidgetText
          face="sansStrong"
          text={list.name}
          color={layout.colors.textPrimary}
          width={hasCover ? layout.width - SMALL_COVER_SIZE - SPACING.sm : layout.width}
          maxLines={layout.height < MIN_TWO_LINE_NAME_HEIGHT ? 1 : 2}
        />
      </FlexWidget>
      <BalanceFigures
        content={content}
        layout={{ ...layout, height: layout.height - SMALL_COVER_SIZE }}
      />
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
        <BalanceFigures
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
