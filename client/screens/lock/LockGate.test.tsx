import { act, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
} from "react-native";

import { showToast } from "@/components/Toast";
import { buildList } from "@test/builders";
import {
  expectNoText,
  expectText,
  flushUpdates,
  getControl,
  press,
  typeAmount,
} from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

const list = buildList();
const AMOUNT_PATTERN = /\$\d/;
const LOCK_HEADLINE = "Tuckjar is locked.";

async function renderWithLock(authenticationResult: string, options: RenderOptions = {}) {
  const app = await renderApp({
    journal: { lists: [list] },
    settings: { lockEnabled: true },
    options: { Authentication: authenticationResult },
    ...options,
  });

  async function resumeLocked() {
    await app.setOption("Authentication", "canceled");
    await app.setLifecycleState("background");
    await app.setLifecycleState("active");
  }

  async function unlockApp() {
    await app.setOption("Authentication", "success");
    await press("Unlock");
  }

  return { ...app, resumeLocked, unlockApp };
}

it("opens after one successful prompt at launch", async () => {
  const app = await renderWithLock("success");

  expectText(AMOUNT_PATTERN);
  expect(app.services.deviceAuthenticator.promptMessages).toEqual(["Unlock Tuckjar"]);
});

it("shows no amount while the prompt is open", async () => {
  await renderWithLock("success", {
    prepareServices: ({ deviceAuthenticator }) => {
      deviceAuthenticator.authenticate = () => new Promise(() => undefined);
    },
  });

  expectText(LOCK_HEADLINE);
  expectNoText(AMOUNT_PATTERN);
  expect(screen.getAllByText(AMOUNT_PATTERN, { includeHiddenElements: true })[0]).not.toBeVisible();
});

it("unlocks on retry after a canceled prompt", async () => {
  const app = await renderWithLock("canceled");

  await app.unlockApp();

  expectText(AMOUNT_PATTERN);
});

it.each([
  ["failed", "Your phone couldn’t tell it was you. Try again."],
  ["lockedOut", "Too many tries. Wait a moment, then try again."],
])("stays locked and explains the result %s", async (result, expectedMessage) => {
  await renderWithLock(result);

  expectText(expectedMessage);
  expectNoText(AMOUNT_PATTERN);
});

it("opens with an explanation and disables the lock when the passcode was removed", async () => {
  const app = await renderWithLock("unavailable");

  expectText("App lock is off because this phone no longer has a passcode.");
  await app.navigate("Settings");
  expect(getControl(/^App lock/)).not.toBeChecked();
});

it.each(["inactive", "background"] as const)(
  "does not prompt again after a canceled prompt made the app %s",
  async (state) => {
    const authenticate = jest.fn();
    const app = await renderWithLock("canceled", {
      prepareServices: ({ appLifecycle, deviceAuthenticator }) => {
        deviceAuthenticator.authenticate = authenticate.mockImplementation(async () => {
          appLifecycle.setState(state);
          return "canceled";
        });
      },
    });

    await app.setLifecycleState("active");

    expect(authenticate).toHaveBeenCalledTimes(1);
  },
);

it("locks and prompts once on resume", async () => {
  const app = await renderWithLock("success");

  await app.resumeLocked();

  expectNoText(AMOUNT_PATTERN);
  expect(app.services.deviceAuthenticator.promptMessages).toEqual([
    "Unlock Tuckjar",
    "Unlock Tuckjar",
  ]);
});

it("hides the amounts in the app switcher", async () => {
  const app = await renderWithLock("success");

  await app.setLifecycleState("inactive");

  expectNoText(AMOUNT_PATTERN);
  expect(app.services.screenPrivacy.isEnabled).toBe(true);
});

it("needs no prompt after the app was only inactive", async () => {
  const app = await renderWithLock("success");

  await app.setLifecycleState("inactive");
  await app.setLifecycleState("active");

  expectText(AMOUNT_PATTERN);
  expect(app.services.deviceAuthenticator.promptMessages).toEqual(["Unlock Tuckjar"]);
});

it("never prompts while the lock is off", async () => {
  const app = await renderWithLock("success", { settings: { lockEnabled: false } });

  await app.resumeLocked();

  expectText(AMOUNT_PATTERN);
  expect(app.services.deviceAuthenticator.promptMessages).toEqual([]);
});

it("locks a journal that loads only on a retry", async () => {
  const app = await renderWithLock("canceled", {
    options: { Authentication: "canceled", Storage: "reads fail" },
  });
  await app.setOption("Storage", "works");

  await press("Try again");

  expectText(LOCK_HEADLINE);
  expectNoText(AMOUNT_PATTERN);
});

it("keeps a half-typed entry", async () => {
  const app = await renderWithLock("success", { route: ["EntryEditor", { listId: list.id }] });
  await typeAmount("4.");

  await app.resumeLocked();
  await app.unlockApp();
  await press("5", "Save purchase");

  expect((await app.readJournal()).entries).toMatchObject([{ amountMinor: 450 }]);
});

it("dismisses the keyboard", async () => {
  const app = await renderWithLock("success");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await app.setLifecycleState("background");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("hides an open dialog", async () => {
  const app = await renderWithLock("success", { route: ["EntryEditor", { listId: list.id }] });
  await press("4", "Close");
  expectText(/Discard/);

  await app.resumeLocked();

  expectNoText(/Discard/);
});

it("neither shows nor announces a toast", async () => {
  await renderWithLock("canceled");

  act(() => showToast({ message: "Saved $4.50" }));
  await flushUpdates();

  expectNoText("Saved $4.50");
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith("Saved $4.50");
});

if (Platform.OS === "android") {
  it("leaves the app on Back instead of navigating behind the lock", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    const app = await renderWithLock("success", { route: ["ListDetail", { listId: list.id }] });
    await app.resumeLocked();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await flushUpdates();

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(app.getRouteName()).toBe("ListDetail");
  });
}

it("holds a reminder tap until unlock", async () => {
  const app = await renderWithLock("canceled", {
    prepareServices: ({ reminderScheduler }) => reminderScheduler.simulateTap(),
  });
  expect(app.getRouteName()).toBe("Home");

  await app.unlockApp();

  expect(app.getRouteName()).toBe("EntryEditor");
});
