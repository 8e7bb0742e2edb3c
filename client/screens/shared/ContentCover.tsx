import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { GradientTile } from "@/components/GradientTile";
import type { Content } from "@/content/schema";
import { drawIllustration } from "@/illustrations/catalog";
import { Drawing } from "@/illustrations/Drawing";

interface ContentCoverProps {
  cover: Content["cover"];
  drawingSize: number;
  style?: StyleProp<ViewStyle>;
}

/** A guide's or a lesson's cover. It loads the illustration catalog, so only lazy screens use it. */
export function ContentCover({ cover, drawingSize, style }: ContentCoverProps): ReactElement {
  return (
    <GradientTile gradientName={cover.gradient} style={style}>
      <Drawing markup={drawIllustration(cover.illustration)} size={drawingSize} />
    </GradientTile>
  );
}
