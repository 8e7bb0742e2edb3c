import { buildList, SECOND_LIST_ID } from "@test/builders";
import { expectNoText, expectText, getControl, press } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "2.3.4" } },
}));

const FOLLOW_TOGGLE = "Go dark with my phone";
const LOCK_TOGGLE = /^App lock/;

function renderSettings(options: RenderOptions = {}) {
  return renderApp({ journal: { lists: [buildList()] }, route: ["Settings"], ...options });
}

describe("theme, on a phone in light mode", () => {
  it("keeps following the phone after a light theme is picked", async () => {
    const app = await renderSettings();

    await press("Mint");

    expect((await app.readJournal()).preferences).toMatchObject({
      theme: "mint",
      followsSystemTheme: true,
    });
  });

  it("stops following the phone to apply a dark theme", async () => {
    await renderSettings();

    await press("Midnight");

    expect(getControl("Midnight")).toBeChecked();
    expect(getControl(FOLLOW_TOGGLE)).not.toBeChecked();
  });

  it("applies a fixed theme to native dialogs", async () => {
    const app = await renderSettings();

    await press("Cocoa");

    expect(app.services.nativeAppearance.colorScheme).toBe("dark");
  });

  it("returns to the phone's scheme when following is turned on", async () => {
    const app = await renderSettings();

    await press("Midnight", FOLLOW_TOGGLE);

    expect(getControl("Mint")).toBeChecked();
    expect(app.services.nativeAppearance.colorScheme).toBe("unspecified");
  });
});

describe("app lock", () => {
  it.each([
    [false, "Turn on app lock"],
    [true, "Turn off app lock"],
  ])("changes from %s after authentication", async (lockEnabled, expectedPrompt) => {
    const app = await renderSettings({ settings: { lockEnabled } });

    await press(LOCK_TOGGLE);

    expect(app.services.deviceAuthenticator.promptMessages.at(-1)).toBe(expectedPrompt);
    expect(app.services.screenPrivacy.isEnabled).toBe(!lockEnabled);
  });

  it("stays on after a canceled prompt", async () => {
    const app = await renderSettings({ settings: { lockEnabled: true } });
    await app.setOption("Authentication", "canceled");

    await press(LOCK_TOGGLE);

    expect(getControl(LOCK_TOGGLE)).toBeChecked();
  });

  it.each([
    ["failed", /couldn’t tell it was you/],
    ["lockedOut", /Too many tries/],
  ])("stays off and explains the result %s", async (result, expectedMessage) => {
    await renderSettings({ options: { Authentication: result } });

    await press(LOCK_TOGGLE);

    expect(getControl(LOCK_TOGGLE)).not.toBeChecked();
    expectText(expectedMessage);
  });

  it("is disabled with the reason on a phone without a passcode", async () => {
    await renderSettings({ options: { Authentication: "unavailable" } });

    expect(getControl(LOCK_TOGGLE)).toBeDisabled();
    expectText("Set a passcode in your phone’s settings first.");
  });

  it("is enabled on return from setting a passcode", async () => {
    const app = await renderSettings({ options: { Authentication: "unavailable" } });

    await app.setLifecycleState("background");
    await app.setOption("Authentication", "success");
    await app.setLifecycleState("active");

    expect(getControl(LOCK_TOGGLE)).toBeEnabled();
  });
});

it("offers no choice of first list with only one list", async () => {
  await renderSettings();

  expectNoText("First on Home");
});

it("stores the list that comes first on Home", async () => {
  const lunchList = buildList({ id: SECOND_LIST_ID, name: "Lunch" });
  const app = await renderSettings({ journal: { lists: [buildList(), lunchList] } });

  await press(/^First on Home/, "Lunch");

  expect((await app.readJournal()).preferences.pinnedListId).toBe(lunchList.id);
});

it("shows the configured version in About", async () => {
  await renderSettings();

  await press("About");

  expectText("Version 2.3.4");
});
