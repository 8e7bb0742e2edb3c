import { ExtensionStorage } from "@bacons/apple-targets";
import { readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { requestWidgetUpdate } from "react-native-android-widget";

import { readSnapshot, writeBinding } from "@/widgets/android/widgetStorage";
import { LIST_ID } from "@test/builders";
import { MockStorage } from "@test/MockStorage";
import { buildSnapshot, WIDGET_JOURNAL } from "@test/widgets";

import { createDeviceWidgetPublisher } from "./widgetPublisher";
import { listPlacedWidgets } from "../../../dev/widgets/placedWidgets";

jest.mock("@bacons/apple-targets");
jest.mock("react-native-android-widget", () => ({ requestWidgetUpdate: jest.fn() }));

const SWIFT_STORE_PATH = path.join(__dirname, "../../../targets/widgets/SnapshotStore.swift");

function createPublisher(platform: "android" | "ios", storage = new MockStorage()) {
  jest.replaceProperty(Platform, "OS", platform);
  return createDeviceWidgetPublisher(storage);
}

beforeEach(() => jest.clearAllMocks());

describe("on iOS", () => {
  it("stores one JSON string in the app group", async () => {
    await createPublisher("ios").publishSnapshot(buildSnapshot());

    expect(ExtensionStorage).toHaveBeenCalledWith("group.app.tuckjar");
    expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith(
      "widgetSnapshot",
      JSON.stringify(buildSnapshot()),
    );
  });

  it("has an extension that reads the same app group and key", () => {
    const swiftSource = readFileSync(SWIFT_STORE_PATH, "utf8");

    expect(swiftSource).toContain('appGroup = "group.app.tuckjar"');
    expect(swiftSource).toContain('snapshotKey = "widgetSnapshot"');
  });

  it("reloads every widget kind", async () => {
    await createPublisher("ios").publishSnapshot(buildSnapshot());

    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith();
  });
});

describe("on Android", () => {
  it("stores the snapshot for the task handler", async () => {
    const storage = new MockStorage();

    await createPublisher("android", storage).publishSnapshot(buildSnapshot());

    expect(await readSnapshot(storage)).toEqual(buildSnapshot());
  });

  it("redraws both widget kinds", async () => {
    await createPublisher("android").publishSnapshot(buildSnapshot());

    const widgetNames = jest
      .mocked(requestWidgetUpdate)
      .mock.calls.map(([call]) => call.widgetName);
    expect(widgetNames).toEqual(["MoneyList", "DailyQuote"]);
  });

  it("draws Locked even if the snapshot cannot be stored", async () => {
    const storage = new MockStorage();
    await writeBinding(storage, 1, LIST_ID);
    storage.failsWrites = true;
    const snapshot = buildSnapshot(WIDGET_JOURNAL, { lockEnabled: true });

    await expect(createPublisher("android", storage).publishSnapshot(snapshot)).rejects.toThrow(
      "Injected write error",
    );
    await jest.runAllTimersAsync();

    const [{ renderWidget }] = jest.mocked(requestWidgetUpdate).mock.calls[0];
    expect(renderWidget(listPlacedWidgets()[0])).toHaveProperty(
      "light.props.content.title",
      "Locked",
    );
  });
});
