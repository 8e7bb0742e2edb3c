import { defineConfig } from "@playwright/test";

import type { AppOptions } from "./e2e/support/fixtures";
import { getChromiumPath } from "./scripts/chromium";

const port = 8190;
const SCENE_FILES = "scenes/*.scenes.ts";

export default defineConfig<AppOptions>({
  testDir: "e2e",
  outputDir: "build/test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "America/New_York",
    // A new context starts a new browser window, which takes longer than most tests.
    reuseContext: true,
    actionTimeout: 10_000,
    launchOptions: { executablePath: getChromiumPath(), args: ["--disable-gpu"] },
  },
  webServer: { command: `sirv build/web --single --quiet --port ${port}`, port },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "accessibility", testMatch: SCENE_FILES },
    { name: "screenshots-light", testMatch: SCENE_FILES, use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-dark",
      testMatch: SCENE_FILES,
      use: { deviceScaleFactor: 2, colorScheme: "dark" },
    },
    {
      name: "screenshots-small",
      testMatch: SCENE_FILES,
      use: {
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
      },
    },
    {
      name: "screenshots-large-text",
      testMatch: SCENE_FILES,
      use: { deviceScaleFactor: 2, textSize: "200%" },
    },
  ],
});
