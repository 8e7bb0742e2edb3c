import { resolveThemeName } from "./theme";

it.each([
  ["peach", true, "cocoa"],
  ["mint", true, "midnight"],
  ["midnight", false, "mint"],
  ["peach", false, "peach"],
] as const)(
  "follows the phone from %s with isSystemDark %s to %s",
  (theme, isSystemDark, expected) => {
    expect(resolveThemeName({ theme, followsSystemTheme: true }, isSystemDark)).toBe(expected);
  },
);

it("keeps the chosen theme when it does not follow the phone", () => {
  expect(resolveThemeName({ theme: "peach", followsSystemTheme: false }, true)).toBe("peach");
});
