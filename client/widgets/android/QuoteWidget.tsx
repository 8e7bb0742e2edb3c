import type { ReactElement } from "react";

import { QUOTES_URL } from "@/domain/deepLinks";

import type { QuoteDay } from "../snapshotSchema";
import { WidgetCard, WidgetText, type WidgetLayout } from "./widgetParts";

interface QuoteWidgetProps {
  quote: QuoteDay;
  layout: WidgetLayout;
}

const FONT_SIZES = [28, 26, 24, 22, 20, 18, 16];
const MIN_FONT_SIZE = 14;
/** Metrics of the italic serif face, in em. The width allows for space lost at line ends. */
const CHARACTER_WIDTH = 0.38;
const LINE_HEIGHT = 1.32;
const LABEL_AND_ATTRIBUTION_HEIGHT = 40;

/** Returns the largest font size at which `text` is estimated to fit, and its line limit. */
function fitQuote(text: string, layout: WidgetLayout): { fontSize: number; maxLines: number } {
  const countLines = (size: number): number =>
    Math.floor((layout.height - LABEL_AND_ATTRIBUTION_HEIGHT) / (size * LINE_HEIGHT));
  const fontSize =
    FONT_SIZES.find(
      (size) => text.length * size * CHARACTER_WIDTH <= countLines(size) * layout.width,
    ) ?? MIN_FONT_SIZE;
  return { fontSize, maxLines: countLines(fontSize) };
}

export function QuoteWidget({ quote, layout }: QuoteWidgetProps): ReactElement {
  const { colors, width } = layout;

  return (
    <WidgetCard
      layout={layout}
      url={QUOTES_URL}
      accessibilityLabel={`Today’s quote: ${quote.text} ${quote.attribution}`}
      style={{ justifyContent: "space-between" }}
    >
      <WidgetText
        face="mono"
        text="TODAY’S QUOTE"
        fontSize={11}
        letterSpacing={1.2}
        color={colors.accent}
      />
      <WidgetText
        face="serifItalic"
        text={quote.text}
        color={colors.textPrimary}
        width={width}
        {...fitQuote(quote.text, layout)}
      />
      <WidgetText face="sans" text={quote.attribution} color={colors.textSecondary} width={width} />
    </WidgetCard>
  );
}
