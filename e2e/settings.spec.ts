import { expect, test } from "./support/fixtures";

test("the app lock hides every figure after a restart until the user unlocks", async ({
  app,
  page,
}) => {
  await app.launch({ sample: "Typical" });
  await app.navigate("Settings");
  await app.press(/^App lock/);
  await app.expectText("App lock is on.");
  await app.setOption("Authentication", "canceled");

  await app.restart();

  await app.expectText("Tuckjar is locked.");
  expect(await page.locator("body").ariaSnapshot()).not.toMatch(/\$\d/);

  await app.setOption("Authentication", "success");
  await app.press("Unlock");

  await expect.poll(() => page.locator("body").ariaSnapshot()).toMatch(/\$\d/);
});

test("a hardware keyboard reaches no control behind the lock", async ({ app, page }) => {
  await app.launch({
    sample: "Typical",
    settings: { lockEnabled: true },
    options: { Authentication: "canceled" },
  });

  await expect(page.locator('[role=button][tabindex="0"]')).toHaveText([/Unlock$/]);
});
