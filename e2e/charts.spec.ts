import { expect } from "@playwright/test";

import { buildList, buildPurchase } from "@test/builders";

import { test } from "./support/fixtures";

test("touching the chart selects the nearest week", async ({ app, page }) => {
  await app.launch({ sample: "Typical" });
  await page.getByRole("tab", { name: "Insights" }).click();

  await page.getByRole("slider").click({ position: { x: 60, y: 120 } });

  await expect(page.getByRole("slider")).toHaveAttribute(
    "aria-valuetext",
    "21–27 Dec 2026: $13.90",
  );
});

test("tapping a day on a small phone scrolls its entries into view", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ sample: "Typical" });
  await app.navigate("Tabs", { screen: "Calendar" });

  await app.press(/^Wednesday 13 January/);

  await expect(app.getText("Dog walking")).toBeInViewport();
});

test("a Money Story prints a note with markup as typed", async ({ app, page }) => {
  await app.launch({
    journal: { lists: [buildList()], entries: [buildPurchase({ note: "<b>1 & 2</b>" })] },
    options: { Plus: "active" },
  });
  await app.navigate("MoneyStory");

  await app.press("Share PDF");

  await expect(page.frameLocator("#print-frame").locator(".entry strong")).toHaveText(
    "<b>1 & 2</b>",
  );
});
