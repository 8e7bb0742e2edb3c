import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";

export interface AppOptions {
  safeAreaInsets: { top: number; bottom: number };
  textSize: string;
}

/** Provides `app`, and fails the test on any page error or console warning. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  textSize: ["default", { option: true }],
  app: async ({ page, safeAreaInsets, textSize }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) problems.push(message.text());
    });
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });

    await runTest(new AppDriver(page, { "Text size": textSize }));

    expect(problems).toEqual([]);
  },
});

export { expect };
