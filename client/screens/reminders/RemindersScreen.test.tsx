import { act } from "@testing-library/react-native";

import { DEFAULT_PREFERENCES } from "@/domain/schemas/settings";
import { journalReplaced } from "@/store/actions";
import { commitActions } from "@/store/journalStore";
import { getJournalStore } from "@/store/storeRegistry";
import { buildJournal, buildList } from "@test/builders";
import { expectText, fillField, flushUpdates, getControl, press } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const TOGGLE = "Remind me";
const MONDAY_REMINDER = { reminderTime: "16:30", reminderDays: [1] };

async function renderReminders(options: RenderOptions = {}) {
  const app = await renderApp({
    journal: { lists: [buildList()] },
    route: ["Reminders"],
    ...options,
  });
  return { ...app, scheduler: app.services.reminderScheduler };
}

it("schedules a daily reminder once permission is granted", async () => {
  const { scheduler } = await renderReminders();

  await press(TOGGLE);

  expect(getControl(TOGGLE)).toBeChecked();
  expect(scheduler.currentSchedule).toEqual({ time: "18:00", days: [0, 1, 2, 3, 4, 5, 6] });
});

it("requests no permission at launch", async () => {
  const { scheduler } = await renderReminders({ settings: MONDAY_REMINDER });

  expect(scheduler.calls).toEqual(["schedule"]);
});

it("stays off and links to the system settings when permission is denied", async () => {
  const app = await renderReminders({ options: { "Notification permission": "denied" } });

  await press(TOGGLE, "Open phone settings");

  expect(getControl(TOGGLE)).not.toBeChecked();
  expectText(/isn’t allowed to send notifications/);
  expect(app.services.linkOpener.openedUrls).toEqual(["app-settings:"]);
});

it("stays off with a toast when scheduling fails", async () => {
  await renderReminders({ options: { "Reminder scheduling": "fails" } });

  await press(TOGGLE);

  expect(getControl(TOGGLE)).not.toBeChecked();
  expectText(/couldn’t set the reminder/);
});

it("leaves nothing scheduled when the setting cannot be saved", async () => {
  const app = await renderReminders();
  await app.setOption("Storage", "writes fail");

  await press(TOGGLE);

  expect(getControl(TOGGLE)).not.toBeChecked();
  expect(app.scheduler.currentSchedule).toBeNull();
});

it("reschedules for a new time", async () => {
  const { scheduler } = await renderReminders({ settings: MONDAY_REMINDER });

  await press("Time, 4:30 pm");
  await fillField("Pick a time", "07:05");
  await press("Done");

  expect(scheduler.currentSchedule).toEqual({ time: "07:05", days: [1] });
});

it("reschedules for new days", async () => {
  const { scheduler } = await renderReminders({ settings: MONDAY_REMINDER });

  await press("Saturday", "Sunday", "Monday");

  expect(scheduler.currentSchedule).toEqual({ time: "16:30", days: [0, 6] });
});

it("keeps the last selected day", async () => {
  await renderReminders({ settings: MONDAY_REMINDER });

  await press("Monday");

  expect(getControl("Monday")).toBeChecked();
  expectText("Keep at least one day, or turn reminders off.");
});

it("cancels the schedule when turned off", async () => {
  const { scheduler } = await renderReminders({ settings: MONDAY_REMINDER });

  await press(TOGGLE);

  expect(scheduler.currentSchedule).toBeNull();
});

it("keeps the time when turned off and on again", async () => {
  const { scheduler } = await renderReminders({ settings: MONDAY_REMINDER });

  await press(TOGGLE, TOGGLE);

  expect(scheduler.currentSchedule).toEqual({ time: "16:30", days: [1] });
});

it.each([
  ["Notification permission", "denied", /isn’t allowed to send notifications/],
  ["Reminder scheduling", "fails", /couldn’t set the reminder/],
])("turns off with an explanation on resume with %s: %s", async (name, value, expectedMessage) => {
  const app = await renderReminders({ settings: MONDAY_REMINDER });

  await app.setLifecycleState("background");
  await app.setOption(name, value);
  await app.setLifecycleState("active");

  expect(getControl(TOGGLE)).not.toBeChecked();
  expect(app.scheduler.currentSchedule).toBeNull();
  expectText(expectedMessage);
});

it("schedules the reminder of a restored journal", async () => {
  const app = await renderReminders({ route: undefined });
  const store = await getJournalStore(app.services.storage);
  const journal = buildJournal({ preferences: { ...DEFAULT_PREFERENCES, ...MONDAY_REMINDER } });

  act(() => void store.dispatch(commitActions([journalReplaced(journal)])));
  await flushUpdates();

  expect(app.scheduler.currentSchedule).toEqual({ time: "16:30", days: [1] });
});

it("opens Add entry when a reminder is tapped", async () => {
  const app = await renderReminders();

  act(() => app.scheduler.simulateTap());
  await flushUpdates();

  expect(app.getRouteName()).toBe("EntryEditor");
});

it("opens Add entry when a reminder launches the app", async () => {
  const app = await renderReminders({
    route: undefined,
    prepareServices: ({ reminderScheduler }) => reminderScheduler.simulateTap(),
  });

  expect(app.getRouteName()).toBe("EntryEditor");
});
