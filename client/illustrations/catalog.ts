import * as everydayCovers from "./drawings/everydayCovers";
import * as leisureCovers from "./drawings/leisureCovers";

const ILLUSTRATIONS = {
  drink: everydayCovers.drawDrink,
  bus: everydayCovers.drawBus,
  seedling: everydayCovers.drawSeedling,
  tags: everydayCovers.drawTags,
  pizza: everydayCovers.drawPizza,
  sneaker: everydayCovers.drawSneaker,
  books: everydayCovers.drawBooks,
  phone: everydayCovers.drawPhone,
  gamepad: leisureCovers.drawGamepad,
  headphones: leisureCovers.drawHeadphones,
  ticket: leisureCovers.drawTicket,
  bike: leisureCovers.drawBike,
  gift: leisureCovers.drawGift,
  suitcase: leisureCovers.drawSuitcase,
  football: leisureCovers.drawFootball,
  dog: leisureCovers.drawDog,
} satisfies Record<string, () => string>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const ILLUSTRATION_NAMES = Object.keys(ILLUSTRATIONS) as readonly IllustrationName[];

/** Returns the SVG markup of the illustration `name`, for a 120 × 120 view box. */
export function drawIllustration(name: IllustrationName): string {
  return ILLUSTRATIONS[name]();
}
