import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  Text,
  View,
  type DimensionValue,
  type ViewStyle,
} from "react-native";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type SizeStyleProps,
} from "react-native-android-widget";
import { SvgXml } from "react-native-svg";

export interface WidgetGestures {
  onOpenUrl: (url: string) => void;
  onLongPress?: () => void;
}

function isElementOf<Props>(
  element: ReactElement,
  component: (props: Props) => ReactNode,
): element is ReactElement<Props> {
  return element.type === component;
}

function convertDimension(dimension: SizeStyleProps["width"]): DimensionValue | undefined {
  if (dimension === "match_parent") return "100%";
  return dimension === "wrap_content" ? undefined : dimension;
}

function convertSize({ width, height }: SizeStyleProps = {}): Record<
  "width" | "height",
  ViewStyle["width"]
> {
  return { width: convertDimension(width), height: convertDimension(height) };
}

/** As on Android, a click area is a separate layer, so that click areas do not nest. */
function FlexWidgetView({
  style: { flexGap, ...style } = {},
  clickAction,
  clickActionData,
  accessibilityLabel,
  children,
  ...gestures
}: FlexWidgetProps & WidgetGestures): ReactElement {
  return (
    <View style={[styles.container, { ...style, ...convertSize(style), gap: flexGap }]}>
      {clickAction === "OPEN_URI" && (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => gestures.onOpenUrl(String(clickActionData?.uri))}
          onLongPress={gestures.onLongPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <WidgetElementView key={child.key} element={child} {...gestures} />
        ))}
    </View>
  );
}

/** Draws the element tree of an Android widget with ordinary views. */
export function WidgetElementView({
  element,
  ...gestures
}: { element: ReactElement } & WidgetGestures): ReactElement {
  if (isElementOf(element, TextWidget)) {
    const { text, maxLines, allowFontScaling, style } = element.props;
    return (
      <Text
        numberOfLines={maxLines}
        allowFontScaling={allowFontScaling}
        style={[styles.leaf, { ...style, ...convertSize(style) }]}
      >
        {/* A browser collapses a leading space, and Android does not. */}
        {text.replace(/^ /, "\u00a0")}
      </Text>
    );
  }
  if (isElementOf(element, SvgWidget)) {
    return (
      <View aria-hidden style={[styles.leaf, convertSize(element.props.style)]}>
        <SvgXml xml={String(element.props.svg)} width="100%" height="100%" />
      </View>
    );
  }
  if (isElementOf(element, FlexWidget)) return <FlexWidgetView {...element.props} {...gestures} />;

  const renderComponent = element.type as (props: unknown) => ReactElement;
  return <WidgetElementView element={renderComponent(element.props)} {...gestures} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
  leaf: { pointerEvents: "none" },
});
