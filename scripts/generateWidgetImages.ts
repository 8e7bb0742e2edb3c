// Renders the iOS widgets' asset catalog. Run with `npm run generate:images`.
import type { Page } from "@playwright/test";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildWidgetImageSvg, WIDGET_IMAGE_NAMES } from "@/widgets/widgetImages";

import { runWithPage } from "./chromium";
import { PROJECT_ROOT } from "./project";

const CATALOG_DIRECTORY = path.join(PROJECT_ROOT, "targets/widgets/Assets.xcassets");
/** The largest cover is 138 points wide on a 3× screen. */
const IMAGE_SIZE = 414;

function writeContents(directory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: "xcode", version: 1 } }, null, 2);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, "Contents.json"), `${json}\n`);
}

async function generateWidgetImages(page: Page): Promise<void> {
  rmSync(CATALOG_DIRECTORY, { recursive: true, force: true });
  writeContents(CATALOG_DIRECTORY, {});
  for (const imageName of WIDGET_IMAGE_NAMES) {
    const directory = path.join(CATALOG_DIRECTORY, `${imageName}.imageset`);
    const filename = `${imageName}.png`;
    writeContents(directory, { images: [{ filename, idiom: "universal" }] });
    await page.setContent(`<body style="margin: 0">${buildWidgetImageSvg(imageName)}</body>`);
    await page.screenshot({ path: path.join(directory, filename) });
  }
}

void runWithPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } }, generateWidgetImages);
