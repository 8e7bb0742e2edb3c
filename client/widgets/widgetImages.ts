import type { MoneyList } from "@/domain/schemas/list";
import { COVER_NAMES, getCover, resolveCoverName } from "@/illustrations/covers";
import { drawMascot } from "@/illustrations/drawings/mascot";
import { buildTileSvg } from "@/illustrations/svgDocument";

const MASCOT_OPTIONS_BY_IMAGE_NAME = new Map([
  ["mascot", { fillRatio: 0.8 }],
  ["mascotAsleep", { fillRatio: 0.8, isAsleep: true }],
  ["mascotEmpty", { fillRatio: 0 }],
]);

/** The iOS asset catalog has one image for each name. */
export const WIDGET_IMAGE_NAMES = [...COVER_NAMES, ...MASCOT_OPTIONS_BY_IMAGE_NAME.keys()];

/** A photo cover shows the mascot, so that no photo is copied out of the app's own storage. */
export function getListImageName({ coverType, coverRef }: MoneyList): string {
  return coverType === "photo" ? "mascot" : resolveCoverName(coverRef);
}

export function buildWidgetImageSvg(imageName: string): string {
  const mascotOptions = MASCOT_OPTIONS_BY_IMAGE_NAME.get(imageName);
  if (mascotOptions) return buildTileSvg(drawMascot(mascotOptions), "purple");

  const { draw, gradientName } = getCover(imageName);
  return buildTileSvg(draw(), gradientName);
}
