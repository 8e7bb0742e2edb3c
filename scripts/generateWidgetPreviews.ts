// Renders the pictures of Android's widget picker from the real widgets.
// Run with `npm run generate:images`.
import type { Page } from "@playwright/test";
import path from "node:path";

import { runWithPage } from "./chromium";
import { PROJECT_ROOT } from "./project";
import { LIST_ID } from "../dev/samples/builders";
import { AppDriver } from "../e2e/support/AppDriver";
import { getWidget, showLauncher } from "../e2e/support/launcher";

const PAGE_OPTIONS = {
  baseURL: "http://localhost",
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 3,
};
const PREVIEWS = [
  { widgetId: 1, fileName: "widget-list-preview.png" },
  { widgetId: 4, fileName: "widget-quote-preview.png" },
];
/** Leaves the corners transparent. */
const HIDE_WALLPAPER_STYLE = `
  html, body { background: none !important; visibility: hidden; }
  [data-testid^="widget-"] { visibility: visible; }
`;

async function serveBuild(page: Page, buildDirectory: string): Promise<void> {
  await page.route("**/*", (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = pathname === "/" ? "index.html" : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(buildDirectory, filePath) });
  });
}

async function generateWidgetPreviews(page: Page, buildDirectory: string): Promise<void> {
  await serveBuild(page, buildDirectory);
  const app = new AppDriver(page);
  await app.launch({ sample: "Typical" });
  await showLauncher(app, [LIST_ID]);

  for (const { widgetId, fileName } of PREVIEWS) {
    await getWidget(app, widgetId).screenshot({
      path: path.join(PROJECT_ROOT, "assets/images", fileName),
      style: HIDE_WALLPAPER_STYLE,
      omitBackground: true,
    });
  }
}

void runWithPage(PAGE_OPTIONS, (page) => generateWidgetPreviews(page, process.argv[2]));
