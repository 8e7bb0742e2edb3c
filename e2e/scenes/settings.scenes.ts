import { defineScene } from "../support/scenes";

const REMINDER = { reminderTime: "18:00", reminderDays: [1, 3, 5] };

defineScene(
  "settings-typical",
  { sample: "Typical", settings: { ...REMINDER, lockEnabled: true } },
  (app) => app.navigate("Settings"),
);
defineScene(
  "settings-no-passcode",
  { journal: {}, options: { Authentication: "unavailable" } },
  (app) => app.navigate("Settings"),
);
defineScene("settings-edge-cases", { sample: "Edge cases", settings: { theme: "mint" } }, (app) =>
  app.navigate("Settings"),
);
defineScene("settings-first-list", { sample: "Typical" }, async (app) => {
  await app.navigate("Settings");
  await app.press(/^First on Home/);
});
defineScene("settings-about", { journal: {} }, (app) => app.navigate("About"));

defineScene("reminders-off", { journal: {} }, (app) => app.navigate("Reminders"));
defineScene("reminders-on", { journal: {}, settings: REMINDER }, (app) =>
  app.navigate("Reminders"),
);
defineScene(
  "reminders-denied",
  { journal: {}, options: { "Notification permission": "denied" } },
  async (app) => {
    await app.navigate("Reminders");
    await app.press("Remind me");
  },
);
defineScene(
  "reminders-error",
  { journal: {}, options: { "Reminder scheduling": "fails" } },
  async (app) => {
    await app.navigate("Reminders");
    await app.press("Remind me");
  },
);

for (const result of ["canceled", "failed", "unavailable"]) {
  defineScene(`lock-${result}`, {
    sample: "Typical",
    settings: { lockEnabled: true },
    options: { Authentication: result },
  });
}
defineScene("lock-app-switcher", { sample: "Typical", settings: { lockEnabled: true } }, (app) =>
  app.page.evaluate(() => window.devController.environment.fakes.appLifecycle.setState("inactive")),
);
