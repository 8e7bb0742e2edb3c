import { createBackupContext } from "@test/backups";
import { buildList } from "@test/builders";
import { createSeededStorage } from "@test/stores";

import { commitActions } from "../journalStore";
import { startRecoveryCopySync } from "./recoveryCopySync";
import { readSnapshot, RECOVERY_FILE_NAME } from "./snapshots";
import { createFakeAppLifecycle } from "../../../dev/fakes/appLifecycle";
import { settingsChanged } from "../slices/settings";

async function startSync() {
  const context = await createBackupContext(await createSeededStorage({ lists: [buildList()] }));
  const appLifecycle = createFakeAppLifecycle(context.options);
  startRecoveryCopySync(context, appLifecycle);
  async function leaveApp() {
    appLifecycle.setState("background");
    await new Promise(setImmediate);
  }
  return { context, leaveApp, writeSpy: jest.spyOn(context.fileStore, "writeDocument") };
}

it("records an enabled lock without waiting for the user to leave", async () => {
  const { context } = await startSync();

  await context.store.dispatch(commitActions([settingsChanged({ lockEnabled: true })]));

  expect((await readSnapshot(context, RECOVERY_FILE_NAME))?.lockEnabled).toBe(true);
});

it("writes an unchanged journal once", async () => {
  const { leaveApp, writeSpy } = await startSync();

  await leaveApp();
  await leaveApp();

  expect(writeSpy).toHaveBeenCalledTimes(1);
});

it("writes again after a failed write", async () => {
  const { context, leaveApp, writeSpy } = await startSync();
  writeSpy.mockRejectedValueOnce(new Error("Disk full"));

  await leaveApp();
  await leaveApp();

  expect((await readSnapshot(context, RECOVERY_FILE_NAME))?.journal.lists).toHaveLength(1);
});
