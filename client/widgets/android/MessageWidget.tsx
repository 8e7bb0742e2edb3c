import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";

import { RADIUS, SPACING } from "@/constants/layout";

import type { MessageContent } from "./listWidgetContent";
import {
  getCoverSize,
  WidgetCard,
  WidgetImage,
  WidgetText,
  type WidgetLayout,
} from "./widgetParts";

interface MessageWidgetProps {
  content: MessageContent;
  layout: WidgetLayout;
}

const MAX_SMALL_IMAGE_SIZE = 76;
const SMALL_TEXT_HEIGHT = 50;

/** A list widget in any state that has no figures. */
export function MessageWidget({ content, layout }: MessageWidgetProps): ReactElement {
  const { imageName, title, detail, url } = content;
  const { colors, isMedium, width, height, padding } = layout;
  const imageSize = isMedium
    ? getCoverSize(layout)
    : Math.min(MAX_SMALL_IMAGE_SIZE, height - SMALL_TEXT_HEIGHT);
  const textStyle = isMedium
    ? ({ width: width - imageSize - padding, textAlign: "left" } as const)
    : ({ width, textAlign: "center" } as const);
  const titleStyle = isMedium
    ? ({ face: "serif", fontSize: 26, maxLines: 2 } as const)
    : ({ face: "sansStrong", fontSize: 15 } as const);

  return (
    <WidgetCard
      layout={layout}
      url={url}
      accessibilityLabel={[title, detail].filter(Boolean).join(", ")}
      style={{
        flexDirection: isMedium ? "row" : "column",
        flexGap: isMedium ? padding : SPACING.sm,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <WidgetImage imageName={imageName} size={imageSize} borderRadius={RADIUS.cover} />
      <FlexWidget style={{ flexGap: 2 }}>
        <WidgetText text={title} color={colors.textPrimary} {...titleStyle} {...textStyle} />
        {detail !== undefined && (
          <WidgetText face="sans" text={detail} color={colors.textSecondary} {...textStyle} />
        )}
      </FlexWidget>
    </WidgetCard>
  );
}
