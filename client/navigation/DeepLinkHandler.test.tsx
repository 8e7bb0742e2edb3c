import { act } from "@testing-library/react-native";

import { buildId, buildList, LIST_ID, SECOND_LIST_ID } from "@test/builders";
import { expectNoText, expectText, flushUpdates, press, typeAmount } from "@test/interactions";
import { renderApp, type RenderOptions } from "@test/renderApp";

import { navigationRef } from "./routes";

const LIST_URL = `tuckjar://list/${LIST_ID}`;
const SECOND_LIST = buildList({ id: SECOND_LIST_ID, name: "Bus fare" });

async function launchApp(launchUrl: string, options?: RenderOptions) {
  const app = await renderApp({
    journal: { lists: [buildList(), SECOND_LIST] },
    prepareServices: ({ incomingLinks }) => incomingLinks.openUrl(launchUrl),
    ...options,
  });
  async function openUrl(url: string) {
    act(() => app.services.incomingLinks.openUrl(url));
    await flushUpdates();
  }
  return { ...app, openUrl };
}

function listRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

it.each([
  [LIST_URL, "ListDetail"],
  [`${LIST_URL}/add`, "EntryEditor"],
  ["tuckjar://quotes", "Quotes"],
  ["tuckjar://widgets", "WidgetHelp"],
])("opens %s above Home on a cold start", async (url, routeName) => {
  await launchApp(url);

  expect(listRouteNames()).toEqual(["Tabs", routeName]);
});

it("replaces the screens above Home on a warm start", async () => {
  const app = await launchApp(LIST_URL);

  await app.openUrl(`tuckjar://list/${SECOND_LIST_ID}`);

  expect(listRouteNames()).toEqual(["Tabs", "ListDetail"]);
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ listId: SECOND_LIST_ID });
});

it("goes back to Home even if another tab was open", async () => {
  const app = await launchApp("tuckjar://", { route: ["Tabs", { screen: "Goals" }] });
  await app.openUrl(LIST_URL);

  await press("Back");

  expect(app.getRouteName()).toBe("Home");
});

it("adds to the first list that has started", async () => {
  const lists = [buildList({ startDate: "2027-02-01" }), SECOND_LIST];

  await launchApp("tuckjar://add", { journal: { lists } });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "EntryEditor",
    params: { listId: SECOND_LIST_ID },
  });
});

it("opens List detail for an add link to an archived list", async () => {
  const lists = [buildList({ archived: true, archivedDate: "2027-01-10" })];

  const app = await launchApp(`${LIST_URL}/add`, { journal: { lists } });

  expect(app.getRouteName()).toBe("ListDetail");
});

it.each([
  [`tuckjar://list/${buildId(99)}`, "That list isn’t here anymore."],
  [`${LIST_URL}/delete`, "That link doesn’t lead anywhere in Tuckjar."],
  ["tuckjar://add", "There’s no list to add to yet."],
])("opens Home with a message for %s", async (url, message) => {
  const app = await launchApp("tuckjar://widgets", { journal: {} });

  await app.openUrl(url);

  expect(app.getRouteName()).toBe("Home");
  expectText(message);
});

it("writes nothing for a link with parameters", async () => {
  const app = await launchApp("tuckjar://");
  const rows = new Map(app.storage.rows);

  await app.openUrl(`${LIST_URL}/add?amount=5&save=true`);

  expect(app.storage.rows).toEqual(rows);
});

it("holds a link until the app is unlocked", async () => {
  const app = await launchApp(LIST_URL, {
    settings: { lockEnabled: true },
    options: { Authentication: "canceled" },
  });
  expect(app.getRouteName()).toBe("Home");

  await app.setOption("Authentication", "success");
  await press("Unlock");

  expect(app.getRouteName()).toBe("ListDetail");
});

it("keeps a half-typed entry through a repeated, a malformed and another list's link", async () => {
  const app = await launchApp(`${LIST_URL}/add`);
  await typeAmount("4.2");

  await app.openUrl(`${LIST_URL}/add`);
  await app.openUrl("tuckjar://unknown");
  await app.openUrl(`tuckjar://list/${SECOND_LIST_ID}`);
  expectNoText("Leave without saving?");
  await press("Back", "Save purchase");

  expect((await app.readJournal()).entries).toMatchObject([{ listId: LIST_ID, amountMinor: 420 }]);
});

it("replaces an untouched form, so that its date is today", async () => {
  const app = await launchApp(`${LIST_URL}/add`);
  await app.setToday("2027-01-15");

  await app.openUrl(`${LIST_URL}/add`);

  expectText("Today");
});

it("asks about a half-typed entry when archiving a linked list would close it", async () => {
  const app = await launchApp(`${LIST_URL}/add`);
  await typeAmount("7");
  await app.openUrl(`tuckjar://list/${SECOND_LIST_ID}`);

  await press("Edit list", "Archive list", "Archive");

  expectText("Leave without saving?");
});

it("keeps onboarding behind a link on a fresh install", async () => {
  await launchApp("tuckjar://quotes", { journal: undefined });

  expect(listRouteNames()).toEqual(["Onboarding", "Quotes"]);
});
