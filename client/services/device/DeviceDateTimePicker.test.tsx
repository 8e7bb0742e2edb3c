import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { press } from "@test/interactions";
import { renderComponent } from "@test/renderComponent";

import { DeviceDateTimePicker } from "./DeviceDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { open, dismiss } = jest.requireMock(
  "@react-native-community/datetimepicker",
).DateTimePickerAndroid;
const INITIAL_DATE = new Date(2027, 0, 14, 12);
const SELECTED_DATE = new Date(2027, 0, 10, 12);
const BOUNDS = { minimumDate: new Date(2027, 0, 1, 12), maximumDate: INITIAL_DATE };
const onClose = jest.fn();

function renderPicker() {
  return renderComponent(
    <DeviceDateTimePicker
      title="Date"
      mode="date"
      value={INITIAL_DATE}
      onClose={onClose}
      {...BOUNDS}
    />,
  );
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === "android") {
  it("opens one dialog with the value and the bounds", async () => {
    await renderPicker();

    expect(open.mock.calls).toMatchObject([
      [{ mode: "date", value: INITIAL_DATE, is24Hour: false, ...BOUNDS }],
    ]);
  });

  it("closes with the selected date", async () => {
    await renderPicker();

    open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(onClose.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it.each(["onDismiss", "onError"])("closes with null after %s", async (callbackName) => {
    await renderPicker();

    open.mock.lastCall[0][callbackName]();

    expect(onClose.mock.calls).toEqual([[null]]);
  });

  it("dismisses the dialog on unmount", async () => {
    await renderPicker();

    screen.unmount();

    expect(dismiss.mock.calls).toEqual([["date"]]);
  });

  it("cancels the dialog when the app locks", async () => {
    const { lockApp } = await renderPicker();

    lockApp();

    expect(dismiss.mock.calls).toEqual([["date"]]);
    expect(onClose.mock.calls).toEqual([[null]]);
  });
} else {
  const getNativePicker = () => screen.UNSAFE_getByType(NativeDateTimePicker);

  it("passes the theme and the bounds to the native picker", async () => {
    await renderPicker();

    expect(getNativePicker().props).toMatchObject({
      themeVariant: "dark",
      accentColor: "#B4F06A",
      ...BOUNDS,
    });
  });

  it.each([
    ["Done", SELECTED_DATE],
    ["Close", null],
  ])("after a selection, %s closes with %p", async (buttonName, expected) => {
    await renderPicker();
    fireEvent(getNativePicker(), "valueChange", {}, SELECTED_DATE);

    await press(buttonName);

    expect(onClose.mock.calls).toEqual([[expected]]);
  });
}
