import { memo, type ReactElement } from "react";

import { RADIUS } from "@/constants/layout";
import type { MoneyList } from "@/domain/schemas/list";
import { getCover } from "@/illustrations/covers";
import { Drawing } from "@/illustrations/Drawing";

import { GradientTile } from "./GradientTile";

interface CoverProps {
  /** A list or a goal. */
  source: { coverRef: string; coverType?: MoneyList["coverType"] };
  height: number;
  /** A banner fills its parent's width and has square corners. */
  shape?: "square" | "banner";
}

const DRAWING_SCALE = 0.88;

export const Cover = memo(function Cover({
  source,
  height,
  shape = "square",
}: CoverProps): ReactElement {
  const { gradientName, draw } = getCover(source.coverRef);
  const frameStyle =
    shape === "square" ? { height, width: height, borderRadius: RADIUS.cover } : { height };

  return (
    <GradientTile gradientName={gradientName} style={frameStyle}>
      <Drawing markup={draw()} size={height * DRAWING_SCALE} />
    </GradientTile>
  );
});
