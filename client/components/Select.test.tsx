import { Picker } from "@react-native-picker/picker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { press } from "@test/interactions";
import { renderComponent } from "@test/renderComponent";

import { Button } from "./Button";
import { Select } from "./Select";

const OPTIONS = [
  { value: 0, label: "Sunday" },
  { value: 1, label: "Monday" },
];
const onChange = jest.fn();

function renderSelect() {
  return renderComponent(
    <Select
      title="Day"
      options={OPTIONS}
      value={1}
      onChange={onChange}
      renderTrigger={(openPicker) => <Button label="Change day" onPress={openPicker} />}
    />,
  );
}

function selectSunday() {
  act(() => screen.UNSAFE_getByType(Picker).props.onValueChange("0", 0));
}

beforeEach(() => onChange.mockClear());

if (Platform.OS === "android") {
  it("opens the spinner's dialog from the trigger", async () => {
    await renderSelect();
    const focus = jest
      .spyOn(screen.UNSAFE_getByType(Picker).instance, "focus")
      .mockImplementation();

    await press("Change day");

    expect(focus).toHaveBeenCalledTimes(1);
  });

  it("reports the option's value with its original type", async () => {
    await renderSelect();

    selectSunday();

    expect(onChange.mock.calls).toEqual([[0]]);
  });

  it("unmounts the spinner when the app locks", async () => {
    const { lockApp } = await renderSelect();

    lockApp();

    expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
  });
} else {
  it("reports the option's value with its original type on Done", async () => {
    await renderSelect();
    await press("Change day");
    selectSunday();

    await press("Done");

    expect(onChange.mock.calls).toEqual([[0]]);
  });

  it("discards the selection on Close", async () => {
    await renderSelect();
    await press("Change day");
    selectSunday();

    await press("Close");

    expect(onChange).not.toHaveBeenCalled();
  });
}
