import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "@/constants/layout";

const CONTROL_SELECTOR =
  "input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]";

/** These two rules concern the Tab key in a browser, which has no counterpart on a phone. */
const KEYBOARD_RULES = ["aria-hidden-focus", "scrollable-region-focusable"];

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(KEYBOARD_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
    );
}

function findSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

export async function auditAccessibility(page: Page) {
  expect.soft(await findSeriousViolations(page), "axe violations").toEqual([]);
  expect.soft(await findSmallControls(page), "controls below the minimum touch size").toEqual([]);
}
