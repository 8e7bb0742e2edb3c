import { defineScene } from "../support/scenes";
import { openRoute } from "../support/sceneSteps";

const REMINDER = { reminderTime: "18:00", reminderDays: [1, 3, 5] };
const LOCKED = { sample: "Typical", settings: { lockEnabled: true } } as const;

defineScene(
  "settings-typical",
  { sample: "Typical", settings: { ...REMINDER, lockEnabled: true } },
  openRoute("Settings"),
);
defineScene(
  "settings-edge-cases",
  { sample: "Edge cases", settings: { theme: "mint" }, options: { Authentication: "unavailable" } },
  openRoute("Settings"),
);
defineScene("settings-about", { journal: {} }, openRoute("About"));

defineScene("reminders-on", { journal: {}, settings: REMINDER }, openRoute("Reminders"));
defineScene(
  "reminders-denied",
  { journal: {}, options: { "Notification permission": "denied" } },
  openRoute("Reminders", "Remind me"),
);
defineScene(
  "reminders-error",
  { journal: {}, options: { "Reminder scheduling": "fails" } },
  openRoute("Reminders", "Remind me"),
);

for (const result of ["failed", "unavailable"]) {
  defineScene(`lock-${result}`, { ...LOCKED, options: { Authentication: result } });
}
defineScene("lock-app-switcher", LOCKED, (app) =>
  app.page.evaluate(() => window.devController.environment.fakes.appLifecycle.setState("inactive")),
);
