// Renders the app icons from the mascot. Run with `npm run generate:images`.
import type { Page } from "@playwright/test";
import path from "node:path";

import { JAR_BODY_PATH } from "@/illustrations/drawings/jarParts";
import { drawMascot } from "@/illustrations/drawings/mascot";
import { drawStroke } from "@/illustrations/drawings/primitives";
import { buildSvgDocument } from "@/illustrations/svgDocument";

import { runWithPage } from "./chromium";
import { PROJECT_ROOT } from "./project";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "assets/images");

/** Keeps the mascot inside Android's safe zone, a 66 dp circle on a 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.56;

const MASCOT = drawMascot({ fillRatio: 1, hasCoinAbove: true });

const GRADIENT_DEFINITION = `
  <defs>
    <linearGradient id="background" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="#7B55E6"/>
      <stop offset="0.6" stop-color="#EE7B5B"/>
      <stop offset="1" stop-color="#FBC98F"/>
    </linearGradient>
  </defs>
`;
const SQUARE_BACKGROUND = `${GRADIENT_DEFINITION}<rect width="120" height="120" fill="url(#background)"/>`;
const ROUND_BACKGROUND = `${GRADIENT_DEFINITION}<circle cx="60" cy="60" r="60" fill="url(#background)"/>`;

/** Android reads only the alpha channel of tinted icons, so the face is masked out. */
const SILHOUETTE = `
  <mask id="silhouette">
    <path d="${JAR_BODY_PATH}" fill="white"/>
    <rect y="12" width="120" height="19" fill="black"/>
    <rect x="33" y="15" width="54" height="12" rx="5" fill="white"/>
    <rect x="48" y="19" width="24" height="4" rx="2" fill="black"/>
    <ellipse cx="45" cy="60" rx="5" ry="6.5" fill="black"/>
    <ellipse cx="75" cy="60" rx="5" ry="6.5" fill="black"/>
    ${drawStroke("M51 74q9 10 18 0", "black", 5)}
  </mask>
  <rect width="120" height="120" fill="white" mask="url(#silhouette)" transform="translate(0 -5.5)"/>
`;

const ICONS = [
  { fileName: "icon.png", size: 1024, markup: SQUARE_BACKGROUND + scaleMarkup(MASCOT, 0.82) },
  { fileName: "android-icon-background.png", size: 1024, markup: SQUARE_BACKGROUND },
  {
    fileName: "android-icon-foreground.png",
    size: 1024,
    markup: scaleMarkup(MASCOT, ADAPTIVE_ICON_SCALE),
  },
  {
    fileName: "android-icon-monochrome.png",
    size: 1024,
    markup: scaleMarkup(SILHOUETTE, ADAPTIVE_ICON_SCALE),
  },
  { fileName: "notification-icon.png", size: 96, markup: scaleMarkup(SILHOUETTE, 1) },
  { fileName: "splash-icon.png", size: 1024, markup: ROUND_BACKGROUND + scaleMarkup(MASCOT, 0.74) },
];

/** Scales `markup` by `scale` and moves the mascot's center, (60, 56), to the view box center. */
function scaleMarkup(markup: string, scale: number): string {
  return `<g transform="translate(60 60) scale(${scale}) translate(-60 -56)">${markup}</g>`;
}

async function generateIcons(page: Page): Promise<void> {
  for (const { fileName, size, markup } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${buildSvgDocument(markup)}</body>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
}

void runWithPage({}, generateIcons);
