import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createPickedFile, JPEG_BASE64, readFixture } from "@test/backups";
import { buildList, buildPurchase, SECOND_LIST_ID } from "@test/builders";
import { expectNoText, expectText, flushUpdates, getControl, press } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const journal = {
  lists: [buildList({ name: "Old" })],
  entries: [buildPurchase({ photoRefs: ["a.jpg"] })],
};

async function renderSettings(options?: RenderOptions) {
  const app = await renderApp({ journal, route: ["Settings"], ...options });
  const { fileStore } = app.services;
  fileStore.pickedFile = createPickedFile(readFixture("backup-v1.json"));
  await app.services.photoStore.writeBase64("a.jpg", JPEG_BASE64);
  const readListNames = async () => (await app.readJournal()).lists.map(({ name }) => name);
  return { ...app, fileStore, readListNames };
}

describe("backup", () => {
  it("shares the file and shows the date", async () => {
    const { fileStore } = await renderSettings();

    await press("Back up, Not yet");

    expect(fileStore.sharedFiles).toMatchObject([{ fileName: "Tuckjar-backup-2027-01-14.json" }]);
    expect(getControl("Back up, Today")).toBeOnTheScreen();
  });

  it("keeps the previous date if the file cannot be written", async () => {
    await renderSettings({ options: { Files: "writes fail" } });

    await press("Back up, Not yet");

    expectText(/^That didn’t work/);
    expect(getControl("Back up, Not yet")).toBeOnTheScreen();
  });

  it("says how many photos are missing before it shares the file", async () => {
    const { fileStore, services } = await renderSettings();
    await services.photoStore.deletePhoto("a.jpg");

    await press("Back up, Not yet");
    expectText("1 photo won’t be in this backup.");
    await press("Back up anyway");

    expect(fileStore.sharedFiles).toHaveLength(1);
  });

  it("offers a backup without photos above the size limit", async () => {
    const { fileStore, services } = await renderSettings();
    services.photoStore.listPhotos = async () => [{ photoRef: "a.jpg", byteCount: 150_000_000 }];

    await press("Back up, Not yet", "Back up without photos");

    expect(JSON.parse(fileStore.sharedFiles[0].text).photos).toEqual({});
  });
});

it.each(["Back up, Not yet", "Export a list as CSV"])(
  "shares and records nothing if the app locks while %j writes its file",
  async (label) => {
    const app = await renderSettings({ settings: { lockEnabled: true } });
    const { createExportFile } = app.fileStore;
    const createSpy = jest
      .spyOn(app.fileStore, "createExportFile")
      .mockImplementation(async (...args) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return createExportFile(...args);
      });

    await press(label);
    await app.setLifecycleState("background");
    await flushUpdates(1000);
    await app.setLifecycleState("active");

    expect(createSpy).toHaveBeenCalledTimes(1);
    expect(app.fileStore.sharedFiles).toEqual([]);
    expect(getControl("Back up, Not yet")).toBeOnTheScreen();
  },
);

describe("restore", () => {
  it("shows the file's contents and changes nothing on cancel", async () => {
    const app = await renderSettings();

    await press("Restore a backup");
    expectText(/holds 2 lists, 7 entries, 1 goal, 2 bills, 2 photos and your reading progress/);
    await press("Cancel");

    expect(await app.readListNames()).toEqual(["Old"]);
  });

  it("can be undone after a restart", async () => {
    const app = await renderSettings();
    await press("Restore a backup", "Restore");
    expect(await app.readListNames()).toEqual(["Pocket money", "東京 trip"]);
    await app.restart();
    await app.navigate("Settings");

    await press("Undo restore", "Undo");

    expect(await app.readListNames()).toEqual(["Old"]);
  });

  it("asks which journal to go back to when there are several", async () => {
    const app = await renderSettings();
    await press("Restore a backup", "Restore");
    app.fileStore.pickedFile = createPickedFile(
      readFixture("backup-v1.json").replace("Pocket money", "Lunch"),
    );
    await press("Restore a backup", "Restore");

    await press("Undo restore", /1 list and 1 entry/, "Undo");

    expect(await app.readListNames()).toEqual(["Old"]);
  });

  it("shows a restored cover photo whose file was missing", async () => {
    const list = buildList({ id: SECOND_LIST_ID, coverType: "photo", coverRef: "drink.jpg" });
    await renderSettings({ journal: { lists: [buildList(), list] } });
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);

    await press("Restore a backup", "Restore", "Back");

    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
  });

  it("asks nothing when the picker is canceled", async () => {
    const { fileStore } = await renderSettings();
    fileStore.pickedFile = null;

    await press("Restore a backup");

    expectNoText(/Restore this backup|n’t work/);
  });

  it("names the cause for an invalid file and keeps the journal", async () => {
    const app = await renderSettings();
    app.fileStore.pickedFile = createPickedFile(readFixture("backup-v1.json").slice(0, 500));

    await press("Restore a backup");

    expectText(/^That file is cut off/);
    expect(await app.readListNames()).toEqual(["Old"]);
  });

  it("reports a picker error", async () => {
    await renderSettings({ options: { Files: "reads fail" } });

    await press("Restore a backup");

    expectText(/^That didn’t work/);
  });

  it.each(["Photo files", "Files", "Storage"])(
    "keeps the journal if %s writes fail",
    async (optionName) => {
      const app = await renderSettings();
      await app.setOption(optionName, "writes fail");

      await press("Restore a backup", "Restore");

      expectText(/^That didn’t work/);
      expect(await app.readListNames()).toEqual(["Old"]);
    },
  );

  it("opens Home after a restore from onboarding", async () => {
    const app = await renderSettings({ journal: undefined, route: undefined });

    await press("Restore a backup", "Restore");

    expect(app.getRouteName()).toBe("Home");
  });
});

describe("CSV export", () => {
  it("shares the chosen list, with its currency in the file name", async () => {
    const lists = [buildList(), buildList({ id: SECOND_LIST_ID, name: "Trip", currency: "JPY" })];
    const { fileStore } = await renderSettings({ journal: { lists } });

    await press("Export a list as CSV", "Trip");

    expect(fileStore.sharedFiles).toMatchObject([{ fileName: "Tuckjar-Trip-JPY-2027-01-14.csv" }]);
  });

  it("explains that there is no list", async () => {
    await renderSettings({ journal: {} });

    await press("Export a list as CSV");

    expectText(/^There’s no list to export/);
  });
});
