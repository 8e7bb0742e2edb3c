import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { buildSvgDocument } from "./svgDocument";

interface DrawingProps {
  /** Return value of a drawing function. */
  markup: string;
  /** Width and height in points. */
  size: number;
}

/** Renders a decorative drawing, hidden from screen readers. */
export const Drawing = memo(function Drawing({ markup, size }: DrawingProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={buildSvgDocument(markup)} width={size} height={size} />
    </View>
  );
});
