import type { UnknownAction } from "@reduxjs/toolkit";

import { listDeleted } from "@/store/actions";
import { commitActions, openJournalStore } from "@/store/journalStore";
import { entrySaved } from "@/store/slices/entries";
import { settingsChanged } from "@/store/slices/settings";
import { buildPurchase, LIST_ID, US_LOCALE } from "@test/builders";
import { createSeededStorage } from "@test/stores";
import { SUNDAY, WIDGET_JOURNAL } from "@test/widgets";

import type { WidgetSnapshot } from "./snapshotSchema";
import { startWidgetSync } from "./startWidgetSync";
import { DevOptions } from "../../dev/DevOptions";
import { createFakeAppLifecycle } from "../../dev/fakes/appLifecycle";

const PURCHASE_ACTION = entrySaved(buildPurchase({ amountMinor: 100, date: SUNDAY }));

async function startSync() {
  const storage = await createSeededStorage(WIDGET_JOURNAL);
  const store = await openJournalStore(storage);
  const appLifecycle = createFakeAppLifecycle(new DevOptions());
  const publishSnapshot = jest.fn(async (_snapshot: WidgetSnapshot) => {});
  const widgetPublisher = { publishSnapshot, getPlatform: () => "android" as const };
  startWidgetSync(store, { appLifecycle, widgetPublisher }, SUNDAY, US_LOCALE);
  await jest.runAllTimersAsync();

  return {
    storage,
    appLifecycle,
    publishSnapshot,
    commitAction: (action: UnknownAction) => store.dispatch(commitActions([action])),
    listPublishedAmounts: () =>
      publishSnapshot.mock.calls.map(([{ lists }]) => lists[0]?.days[1]?.balance?.whole ?? null),
  };
}

it("publishes on launch", async () => {
  const sync = await startSync();

  expect(sync.listPublishedAmounts()).toEqual(["$3"]);
});

it("publishes a change only after its save has resolved", async () => {
  const sync = await startSync();

  await sync.commitAction(PURCHASE_ACTION);
  expect(sync.listPublishedAmounts()).toEqual(["$3"]);

  await jest.runAllTimersAsync();
  expect(sync.listPublishedAmounts()).toEqual(["$3", "$2"]);
});

it("publishes a pending change when the app leaves the foreground", async () => {
  const sync = await startSync();
  await sync.commitAction(PURCHASE_ACTION);

  sync.appLifecycle.setState("inactive");

  expect(sync.listPublishedAmounts()).toEqual(["$3", "$2"]);
});

it("needs no timer for a save that completes in the background", async () => {
  const sync = await startSync();
  sync.appLifecycle.setState("background");

  await sync.commitAction(PURCHASE_ACTION);

  expect(sync.listPublishedAmounts()).toEqual(["$3", "$2"]);
});

it("removes the figures as soon as the lock is turned on", async () => {
  const sync = await startSync();

  await sync.commitAction(settingsChanged({ lockEnabled: true }));

  expect(sync.listPublishedAmounts()).toEqual(["$3", null]);
});

it("does not publish a transaction that is still being written", async () => {
  const sync = await startSync();
  jest.spyOn(sync.storage, "multiSet").mockReturnValue(new Promise(() => {}));
  void sync.commitAction(listDeleted(LIST_ID));
  await jest.runAllTimersAsync();

  sync.appLifecycle.setState("background");

  expect(sync.listPublishedAmounts()).toEqual(["$3"]);
});

it("ignores a change that no widget shows", async () => {
  const sync = await startSync();

  await sync.commitAction(settingsChanged({ lastBackupDate: SUNDAY }));
  await jest.runAllTimersAsync();

  expect(sync.listPublishedAmounts()).toEqual(["$3"]);
});

it("retries a failed publication when the app leaves the foreground", async () => {
  const sync = await startSync();
  sync.publishSnapshot.mockRejectedValueOnce(new Error("Storage is full"));
  await sync.commitAction(PURCHASE_ACTION);
  await jest.runAllTimersAsync();

  sync.appLifecycle.setState("background");

  expect(sync.listPublishedAmounts()).toEqual(["$3", "$2", "$2"]);
});
