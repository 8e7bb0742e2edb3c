import { act, fireEvent, screen } from "@testing-library/react-native";

type Name = string | RegExp;

/** Runs pending promises and the timers due within `milliseconds`. */
export async function flushUpdates(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getControl(name: Name) {
  return screen.getByRole(/^(button|radio|checkbox|switch|tab|link)$/, { name });
}

export async function press(...names: Name[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushUpdates();
  }
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function typeAmount(text: string) {
  await press(...[...text].map((key) => (key === "." ? "Decimal point" : key)));
}

export async function pickDate(date: string) {
  await fillField("Pick a date", date);
  await press("Done");
}

export function expectText(text: Name) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryAllByText(text).length).toBe(0);
}
