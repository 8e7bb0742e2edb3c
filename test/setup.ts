import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

configure({ asyncUtilTimeout: 5000 });

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  jest.useFakeTimers();
  consoleSpies = [jest.spyOn(console, "warn"), jest.spyOn(console, "error")];
});

// A warning fails its test. A test that expects one asserts it and then calls `mockClear`.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) =>
    spy.mock.calls.map(([message]) => String(message)),
  );
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});
