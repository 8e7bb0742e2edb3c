import type { Page } from "@playwright/test";

import { auditAccessibility } from "./accessibilityAudit";
import type { AppDriver, LaunchOptions } from "./AppDriver";
import { test } from "./fixtures";

const MAX_SCREENSHOT_COUNT = 3;
/** Covers layout passes. */
const SETTLE_TIME_MS = 300;

/** Scrolls the frontmost scroll view down by one screen. Resolves with false at its end. */
function scrollDown(page: Page) {
  return page.evaluate(() => {
    const scrollView = [...document.querySelectorAll("div")].findLast(
      (element) =>
        getComputedStyle(element).overflowY === "auto" &&
        element.clientHeight > 0 &&
        !element.closest("[aria-hidden=true]"),
    );
    if (!scrollView) return false;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop += scrollView.clientHeight - 40;
    return scrollView.scrollTop > previousOffset + 24;
  });
}

async function saveScreenshots(page: Page, sceneName: string, variant: string) {
  for (let index = 1; index <= MAX_SCREENSHOT_COUNT; index++) {
    await page.screenshot({ path: `build/screenshots/${sceneName}/${variant}-${index}.png` });
    if (!(await scrollDown(page))) return;
    await page.waitForTimeout(SETTLE_TIME_MS);
  }
}

/**
 * Declares one state of one screen. `npm test` audits its accessibility, and `npm run screenshots`
 * renders it in each theme and size.
 */
export function defineScene(
  name: string,
  launchOptions: LaunchOptions,
  arrangeScene?: (app: AppDriver) => Promise<unknown>,
) {
  test(name, async ({ app, page }, { project }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await app.launch(launchOptions);
    await arrangeScene?.(app);
    await page.waitForTimeout(SETTLE_TIME_MS);

    if (project.name === "accessibility") await auditAccessibility(page);
    else await saveScreenshots(page, name, project.name.replace("screenshots-", ""));
  });
}
