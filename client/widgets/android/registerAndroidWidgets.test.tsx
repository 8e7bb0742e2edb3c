import { act, render } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { AppRegistry, DeviceEventEmitter, Platform } from "react-native";

import { toLocalNoon } from "@/domain/dates";
import { buildList, buildPurchase, LIST_ID, SECOND_LIST_ID } from "@test/builders";
import { expectNoText, expectText, flushUpdates, getControl, press } from "@test/interactions";
import { MockStorage } from "@test/MockStorage";
import { buildSnapshot, SUNDAY, WIDGET_JOURNAL } from "@test/widgets";

import { registerAndroidWidgets } from "./registerAndroidWidgets";
import { readBindings, writeBinding, writeSnapshot } from "./widgetStorage";
import { DevOptions } from "../../../dev/DevOptions";
import { createFakeServices } from "../../../dev/fakes";
import { listPlacedWidgets } from "../../../dev/widgets/placedWidgets";

/** What the library passes to its native module. */
interface NativeNode {
  props: { text?: string; accessibilityLabel?: string; clickActionData?: { uri: string } };
  children: NativeNode[];
}

// Only the native module is replaced, so the library itself converts the element trees.
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), finishWidgetConfiguration: jest.fn() },
}));
const { AndroidWidget } = jest.requireMock(
  "react-native-android-widget/lib/commonjs/AndroidWidget",
);

const [SMALL_WIDGET, UNBOUND_WIDGET, MEDIUM_WIDGET, QUOTE_WIDGET] = listPlacedWidgets();
const LIST_URL = `tuckjar://list/${LIST_ID}`;
const TWO_LISTS = [buildList(), buildList({ id: SECOND_LIST_ID, name: "Bus fare" })];

function flattenProps({ props, children }: NativeNode): NativeNode["props"][] {
  return [props, ...children.flatMap(flattenProps)];
}

function getLastDrawing() {
  const props = flattenProps(AndroidWidget.drawWidgetById.mock.lastCall[0].light);
  return {
    texts: props.flatMap(({ text }) => text || []),
    labels: props.flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []),
    urls: props.flatMap(({ clickActionData }) => clickActionData?.uri ?? []),
  };
}

/** Stores `snapshot` and binds the small and the medium widget to `LIST_ID`. */
async function createLauncher(snapshot = buildSnapshot()) {
  const storage = new MockStorage();
  const services = createFakeServices(new DevOptions(), { storage, generateId: randomUUID });
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockImplementation();
  registerAndroidWidgets(services);
  services.clock.setNow(toLocalNoon(SUNDAY));
  await writeBinding(storage, SMALL_WIDGET.widgetId, LIST_ID);
  await writeBinding(storage, MEDIUM_WIDGET.widgetId, LIST_ID);
  await writeSnapshot(storage, snapshot);
  const runTask = registerTask.mock.lastCall![1]();

  return {
    storage,
    runTask,
    async updateWidget(widgetInfo = SMALL_WIDGET, date = SUNDAY) {
      services.clock.setNow(toLocalNoon(date));
      await runTask({ ...widgetInfo, widgetAction: "WIDGET_UPDATE" });
      return getLastDrawing();
    },
    async openConfiguration(widgetInfo = UNBOUND_WIDGET) {
      const ConfigurationActivity = registerComponent.mock.lastCall![1]();
      render(<ConfigurationActivity widgetInfo={widgetInfo} />);
      await flushUpdates();
    },
  };
}

beforeEach(() => jest.clearAllMocks());

describe("task handler", () => {
  it("shows 3.00 on Sunday, then 23.00 and 7 days on Monday without the app", async () => {
    const launcher = await createLauncher();

    const sunday = await launcher.updateWidget(SMALL_WIDGET, "2027-01-10");
    const monday = await launcher.updateWidget(SMALL_WIDGET, "2027-01-11");

    expect(sunday.texts).toEqual(["Pocket money", "$3", ".00", "1 day left"]);
    expect(monday.texts).toEqual(["Pocket money", "$23", ".00", "7 days left"]);
  });

  it("adds the daily amount and a link to Add entry at medium width", async () => {
    const launcher = await createLauncher();

    expect(await launcher.updateWidget(MEDIUM_WIDGET, "2027-01-11")).toEqual({
      texts: ["Pocket money", "$23", ".00", "7 days left · $3.28 a day"],
      labels: ["Pocket money, $23.00 left, 7 days left, $3.28 a day", "Add entry to Pocket money"],
      urls: [LIST_URL, `${LIST_URL}/add`],
    });
  });

  it.each([
    [
      "archived",
      { lists: [buildList({ archived: true, archivedDate: SUNDAY })] },
      ["Pocket money", "Archived"],
    ],
    [
      "not started",
      { lists: [buildList({ startDate: "2027-02-01" })] },
      ["Pocket money", "Starts on 1 Feb"],
    ],
    [
      "overspent",
      { ...WIDGET_JOURNAL, entries: [buildPurchase({ amountMinor: 2100, date: SUNDAY })] },
      ["Pocket money", "$1", ".00", " over", "1 day left"],
    ],
    ["deleted", {}, ["List removed", "Hold to edit"]],
  ])("shows a list that is %s", async (_state, journal, expectedTexts) => {
    const launcher = await createLauncher(buildSnapshot(journal));

    expect((await launcher.updateWidget()).texts).toEqual(expectedTexts);
  });

  it("asks for a list before the widget is configured", async () => {
    const launcher = await createLauncher();

    expect(await launcher.updateWidget(UNBOUND_WIDGET)).toMatchObject({
      texts: ["Choose a list", "Hold to edit"],
      urls: ["tuckjar://widgets"],
    });
  });

  it("shows and speaks only Locked, and still links to the list", async () => {
    const launcher = await createLauncher(buildSnapshot(WIDGET_JOURNAL, { lockEnabled: true }));

    expect(await launcher.updateWidget(MEDIUM_WIDGET)).toEqual({
      texts: ["Locked"],
      labels: ["Locked"],
      urls: [LIST_URL],
    });
  });

  it("is out of date after the snapshot's last day", async () => {
    const launcher = await createLauncher();

    const { texts } = await launcher.updateWidget(SMALL_WIDGET, "2027-03-12");

    expect(texts).toEqual(["Open Tuckjar", "to update"]);
  });

  it.each(['{"isLocked":', '{"version":2}'])(
    "is out of date with the snapshot %s",
    async (json) => {
      const launcher = await createLauncher();
      launcher.storage.rows.set("tuckjar:widgetSnapshot", json);

      expect((await launcher.updateWidget()).texts).toEqual(["Open Tuckjar", "to update"]);
    },
  );

  it("shows the day's quote years after the last snapshot", async () => {
    const launcher = await createLauncher();

    expect(await launcher.updateWidget(QUOTE_WIDGET, "2030-01-14")).toMatchObject({
      texts: [
        "TODAY’S QUOTE",
        "“It is easier to suppress the first desire, than to satisfy all that follow it.”",
        "Benjamin Franklin, The Way to Wealth",
      ],
      urls: ["tuckjar://quotes"],
    });
  });

  it("removes only the binding of a deleted widget", async () => {
    const launcher = await createLauncher();

    await launcher.runTask({ ...SMALL_WIDGET, widgetAction: "WIDGET_DELETED" });

    expect([...(await readBindings(launcher.storage))]).toEqual([[3, LIST_ID]]);
  });

  it("keeps no reference to a deleted list", async () => {
    const launcher = await createLauncher(buildSnapshot({}));

    expect([...launcher.storage.rows.values()].join()).not.toContain(LIST_ID);
  });
});

describe("configuration screen", () => {
  it("binds and draws the selected list without changing other widgets", async () => {
    const launcher = await createLauncher(buildSnapshot({ lists: TWO_LISTS }));
    await launcher.openConfiguration();

    await press("Bus fare", "Show this list");

    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(2, "ok");
    expect(getLastDrawing().texts[0]).toBe("Bus fare");
    expect((await launcher.updateWidget(SMALL_WIDGET)).texts[0]).toBe("Pocket money");
  });

  it("preselects the bound list", async () => {
    const launcher = await createLauncher(buildSnapshot({ lists: [...TWO_LISTS].reverse() }));

    await launcher.openConfiguration(SMALL_WIDGET);

    expect(getControl("Pocket money")).toBeChecked();
  });

  it("shows names without amounts", async () => {
    await (await createLauncher()).openConfiguration();

    expectText("Pocket money");
    expectNoText(/\d/);
  });

  if (Platform.OS === "android") {
    it("cancels on Back", async () => {
      await (await createLauncher()).openConfiguration();

      act(() => DeviceEventEmitter.emit("hardwareBackPress"));

      expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(2, "cancel");
    });
  }

  it("stays open with a message if the binding cannot be written", async () => {
    const launcher = await createLauncher();
    await launcher.openConfiguration();
    launcher.storage.failsWrites = true;

    await press("Show this list");

    expectText(/That didn’t save/);
    expect(AndroidWidget.finishWidgetConfiguration).not.toHaveBeenCalled();
  });
});
