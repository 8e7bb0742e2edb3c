import { expect, test } from "./support/fixtures";

test("acceptance 10: a half-finished guide resumes at the saved page after a restart", async ({
  app,
}) => {
  await app.launch({ journal: {} });
  await app.press(/^Saving ideas,/, /^Sleep on it first,/, "Next", "Next", "Close");
  await app.expectText("3 of 6");

  await app.restart();
  await app.press(/^Saving ideas,/, "Sleep on it first, Shopping, 3 of 6");

  await expect(app.getLabeled("Page 3 of 6")).toBeVisible();
  await app.expectText("On Thursday there are still only 3 left.");
});
