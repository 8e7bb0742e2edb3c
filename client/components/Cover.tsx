import { memo, type ReactElement } from "react";

import { RADIUS } from "@/constants/layout";
import type { MoneyList } from "@/domain/schemas/list";
import { getCover } from "@/illustrations/covers";
import { Drawing } from "@/illustrations/Drawing";

import { GradientTile } from "./GradientTile";
import { Photo } from "./Photo";

/** A list or a goal. */
export interface CoverSource {
  coverRef: string;
  coverType?: MoneyList["coverType"];
}

interface CoverProps {
  source: CoverSource;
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
  const frameStyle =
    shape === "square" ? { height, width: height, borderRadius: RADIUS.cover } : { height };
  // A restore replaces `source`, and can write a file that was missing.
  if (source.coverType === "photo")
    return <Photo photoRef={source.coverRef} reloadKey={source} style={frameStyle} />;

  const { gradientName, draw } = getCover(source.coverRef);
  return (
    <GradientTile gradientName={gradientName} style={frameStyle}>
      <Drawing markup={draw()} size={height * DRAWING_SCALE} />
    </GradientTile>
  );
});
