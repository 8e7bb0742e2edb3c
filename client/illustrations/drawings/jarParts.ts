import { PALETTE } from "../palette";
import { drawCoin, drawShade, drawStroke } from "./primitives";

const { cream, gold, white } = PALETTE;

export const JAR_BODY_PATH =
  "M38 26h44c0 7 15 9 15 27v38c0 11-7 17-18 17H41c-11 0-18-6-18-17V53c0-18 15-20 15-27Z";

/** Coin centers in fill order. Every coin lies inside the jar, so no clip path is needed. */
const COIN_CENTERS = [
  { x: 53, y: 98 },
  { x: 68, y: 98 },
  { x: 38, y: 97 },
  { x: 82, y: 97.5 },
  { x: 60, y: 88 },
  { x: 45, y: 86 },
  { x: 75, y: 86 },
  { x: 32, y: 87 },
  { x: 88, y: 87 },
  { x: 53, y: 78 },
  { x: 68, y: 78.5 },
  { x: 37, y: 77 },
  { x: 83, y: 77 },
];

/** Fills the gaps between the coins of complete rows. Sorted by `minCoinCount`, descending. */
const ROW_BACKGROUNDS = [
  {
    minCoinCount: 13,
    pathData: "M23 84q0-6 8-6h58q8 0 8 6v7c0 11-7 17-18 17H41c-11 0-18-6-18-17Z",
  },
  { minCoinCount: 9, pathData: "M23 88h74v3c0 11-7 17-18 17H41c-11 0-18-6-18-17Z" },
  { minCoinCount: 4, pathData: "M30 99h60q-2 9-11 9H41q-9 0-11-9Z" },
];

/** Draws a closed jar. `fillRatio` is clamped to 0..1, and any positive value shows a coin. */
export function drawCoinJar(fillRatio: number, lidColor: string): string {
  return `
    <path d="${JAR_BODY_PATH}" fill="${cream}"/>
    ${drawJarCoins(fillRatio)}
    ${drawShade("M87 33c5 4 10 8 10 20v38c0 10-6 16-14 17q8-33 4-75Z")}
    ${drawStroke("M30 52q0-10 7-15", white, 3.5)}
    <rect x="33" y="15" width="54" height="13" rx="5" fill="${lidColor}"/>
    <rect x="49" y="18.5" width="22" height="3" rx="1.5" fill="${white}" opacity="0.45"/>
  `;
}

function drawJarCoins(fillRatio: number): string {
  const coinCount = Math.ceil(Math.max(fillRatio, 0) * COIN_CENTERS.length);
  const background = ROW_BACKGROUNDS.find(({ minCoinCount }) => coinCount >= minCoinCount);
  const centers = COIN_CENTERS.slice(0, coinCount);

  return `
    ${background ? `<path d="${background.pathData}" fill="${gold}"/>` : ""}
    ${centers.map(({ x, y }) => drawCoin(x, y, 8.5)).join("")}
  `;
}
