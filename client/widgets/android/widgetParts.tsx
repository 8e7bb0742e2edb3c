// The library calls widget components as plain functions: no hooks, fragments, `memo` or null.
import type { PropsWithChildren, ReactElement } from "react";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { FONT_FAMILIES } from "@/constants/typography";

import type { WidgetColors } from "../snapshotSchema";
import { buildWidgetImageSvg } from "../widgetImages";

/** Lengths are in dp. `width` and `height` exclude `padding`. */
export interface WidgetLayout {
  colors: WidgetColors;
  width: number;
  height: number;
  padding: number;
  isMedium: boolean;
}

interface WidgetCardProps extends PropsWithChildren {
  layout: WidgetLayout;
  url: string;
  accessibilityLabel: string;
  style?: FlexWidgetStyle;
}

interface WidgetTextProps extends TextWidgetStyle {
  text: string;
  face: keyof typeof FONT_FAMILIES;
  maxLines?: number;
}

interface WidgetImageProps {
  imageName: string;
  size: number;
  borderRadius: number;
}

const CARD_RADIUS = 24;
const MAX_COVER_WIDTH_RATIO = 0.42;

/** Returns the side of the square image at the left of a medium widget. */
export function getCoverSize({ width, height }: WidgetLayout): number {
  return Math.floor(Math.min(height, width * MAX_COVER_WIDTH_RATIO));
}

export function WidgetCard({
  layout,
  url,
  accessibilityLabel,
  style,
  children,
}: WidgetCardProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: layout.padding,
        borderRadius: CARD_RADIUS,
        backgroundColor: layout.colors.surface,
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}

/** Ignores the text size setting, because a widget can neither grow nor scroll. */
export function WidgetText({ text, face, maxLines = 1, ...style }: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES[face], fontSize: 13, ...style }}
    />
  );
}

export function WidgetImage({ imageName, size, borderRadius }: WidgetImageProps): ReactElement {
  return (
    <FlexWidget style={{ width: size, height: size, borderRadius, overflow: "hidden" }}>
      <SvgWidget svg={buildWidgetImageSvg(imageName)} style={{ width: size, height: size }} />
    </FlexWidget>
  );
}
