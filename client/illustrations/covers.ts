import {
  drawBooks,
  drawBus,
  drawDrink,
  drawPhone,
  drawPizza,
  drawSeedling,
  drawSneaker,
  drawTags,
} from "./drawings/everydayCovers";
import {
  drawBike,
  drawDog,
  drawFootball,
  drawGamepad,
  drawGift,
  drawHeadphones,
  drawSuitcase,
  drawTicket,
} from "./drawings/leisureCovers";
import type { GradientName } from "./palette";

export const COVER_NAMES = [
  "drink",
  "bus",
  "gamepad",
  "headphones",
  "seedling",
  "tags",
  "pizza",
  "sneaker",
  "ticket",
  "bike",
  "gift",
  "suitcase",
  "books",
  "football",
  "dog",
  "phone",
] as const;

type CoverName = (typeof COVER_NAMES)[number];

interface Cover {
  /** Accessibility label. */
  label: string;
  gradientName: GradientName;
  draw: () => string;
}

// This module loads at startup, so it must not import the full catalog.
const COVERS: Record<CoverName, Cover> = {
  drink: { label: "Bubble tea", gradientName: "pink", draw: drawDrink },
  bus: { label: "Bus", gradientName: "blue", draw: drawBus },
  gamepad: { label: "Game controller", gradientName: "orange", draw: drawGamepad },
  headphones: { label: "Headphones", gradientName: "purple", draw: drawHeadphones },
  seedling: { label: "Money plant", gradientName: "yellow", draw: drawSeedling },
  tags: { label: "Price tags", gradientName: "green", draw: drawTags },
  pizza: { label: "Pizza", gradientName: "purple", draw: drawPizza },
  sneaker: { label: "Sneaker", gradientName: "yellow", draw: drawSneaker },
  ticket: { label: "Tickets", gradientName: "pink", draw: drawTicket },
  bike: { label: "Bike", gradientName: "green", draw: drawBike },
  gift: { label: "Gift", gradientName: "blue", draw: drawGift },
  suitcase: { label: "Suitcase", gradientName: "purple", draw: drawSuitcase },
  books: { label: "Books", gradientName: "orange", draw: drawBooks },
  football: { label: "Football", gradientName: "green", draw: drawFootball },
  dog: { label: "Dog", gradientName: "blue", draw: drawDog },
  phone: { label: "Phone", gradientName: "pink", draw: drawPhone },
};

/** Returns `coverRef`, or the first cover's name if `coverRef` is unknown. */
export function resolveCoverName(coverRef: string): CoverName {
  return COVER_NAMES.find((name) => name === coverRef) ?? COVER_NAMES[0];
}

export function getCover(coverRef: string): Cover {
  return COVERS[resolveCoverName(coverRef)];
}
