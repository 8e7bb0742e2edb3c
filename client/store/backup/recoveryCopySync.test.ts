import type { Settings } from "@/domain/schemas/settings";
import { createBackupContext } from "@test/backups";
import { buildList } from "@test/builders";
import { createSeededStorage } from "@test/stores";

import { commitActions } from "../journalStore";
import { isLockDisabled } from "./lockMarker";
import { startRecoveryCopySync } from "./recoveryCopySync";
import { readSnapshot, RECOVERY_FILE_NAME, writeSnapshot } from "./snapshots";
import { createFakeAppLifecycle } from "../../../dev/fakes/appLifecycle";
import { settingsChanged } from "../slices/settings";

const flushPromises = () => new Promise(setImmediate);

async function startSync({ hasCopy = true } = {}) {
  const context = await createBackupContext(await createSeededStorage({ lists: [buildList()] }));
  if (hasCopy) await writeSnapshot(context, RECOVERY_FILE_NAME);
  const appLifecycle = createFakeAppLifecycle(context.options);
  const writeSpy = jest.spyOn(context.fileStore, "writeDocument");
  startRecoveryCopySync(context, appLifecycle);
  await flushPromises();
  return {
    context,
    appLifecycle,
    writeSpy,
    countCopyWrites: () =>
      writeSpy.mock.calls.filter(([name]) => name === RECOVERY_FILE_NAME).length,
    readCopy: async () => (await readSnapshot(context, RECOVERY_FILE_NAME))?.journal,
    changeSettings: (changes: Partial<Settings>) =>
      context.store.dispatch(commitActions([settingsChanged(changes)])).then(flushPromises),
    async leaveApp() {
      appLifecycle.setState("background");
      await flushPromises();
    },
  };
}

describe("the recovery copy", () => {
  it("is written at a launch that finds none", async () => {
    const { readCopy } = await startSync({ hasCopy: false });

    expect((await readCopy())?.lists).toHaveLength(1);
  });

  it("is not written by an ordinary launch or a commit in the active app", async () => {
    const { changeSettings, countCopyWrites } = await startSync();

    await changeSettings({ theme: "mint" });

    expect(countCopyWrites()).toBe(0);
  });

  it.each(["inactive", "background"] as const)(
    "includes a commit in the %s state",
    async (state) => {
      const { appLifecycle, changeSettings, readCopy } = await startSync();
      appLifecycle.setState(state);

      await changeSettings({ theme: "mint" });

      expect((await readCopy())?.preferences.theme).toBe("mint");
    },
  );

  it("is written once for an unchanged journal", async () => {
    const { leaveApp, countCopyWrites } = await startSync();

    await leaveApp();
    await leaveApp();

    expect(countCopyWrites()).toBe(1);
  });

  it("is written again after a failed write", async () => {
    const { changeSettings, leaveApp, readCopy, writeSpy } = await startSync();
    await changeSettings({ theme: "mint" });
    writeSpy.mockRejectedValueOnce(new Error("Disk full"));

    await leaveApp();
    await leaveApp();

    expect((await readCopy())?.preferences.theme).toBe("mint");
  });
});

describe("the lock marker", () => {
  it("records a disabled lock at launch", async () => {
    expect(await isLockDisabled((await startSync()).context)).toBe(true);
  });

  it("records an enabled lock at once, even if no file can be written", async () => {
    const { context, changeSettings } = await startSync();
    context.options.setOption("Files", "writes fail");

    await changeSettings({ lockEnabled: true });

    expect(await isLockDisabled(context)).toBe(false);
  });

  it("is deleted again after a failed deletion", async () => {
    const { context, changeSettings, leaveApp } = await startSync();
    jest.spyOn(context.fileStore, "deleteDocument").mockRejectedValueOnce(new Error("I/O error"));
    await changeSettings({ lockEnabled: true });

    await leaveApp();

    expect(await isLockDisabled(context)).toBe(false);
  });
});
