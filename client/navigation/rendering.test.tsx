import { NavigationRouteContext } from "@react-navigation/native";
import { use } from "react";

import * as themeContext from "@/context/ThemeContext";
import { buildList, buildPurchase, LIST_ID } from "@test/builders";
import { expectText, press, typeAmount } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const mockEvaluatedModules: string[] = [];

jest.mock("@/content/catalog", () => {
  mockEvaluatedModules.push("guides");
  return jest.requireActual("@/content/catalog");
});
jest.mock("@/illustrations/catalog", () => {
  mockEvaluatedModules.push("illustrations");
  return jest.requireActual("@/illustrations/catalog");
});

async function renderWithVisitedTabs() {
  const app = await renderApp({ journal: { lists: [buildList()], entries: [buildPurchase()] } });
  for (const tabName of ["Calendar", "Insights", "Home"]) await app.navigate(tabName);
  await app.navigate("ListDetail", { listId: LIST_ID });
  await app.navigate("EntryEditor", { listId: LIST_ID });
  return app;
}

const { useTheme } = themeContext;
const useThemeSpy = jest.spyOn(themeContext, "useTheme");

/** Collects the routes in which a themed component renders. One outside every route adds `undefined`. */
function recordRenderedRoutes() {
  const routeNames = new Set<string | undefined>();
  useThemeSpy.mockImplementation(function useRecordedTheme() {
    routeNames.add(use(NavigationRouteContext)?.name);
    return useTheme();
  });
  return routeNames;
}

it("re-renders nothing outside the editor when a digit is typed", async () => {
  await renderWithVisitedTabs();
  const routeNames = recordRenderedRoutes();

  await typeAmount("3");

  expect([...routeNames]).toEqual(["EntryEditor"]);
});

it("re-renders no hidden tab when an entry is saved", async () => {
  await renderWithVisitedTabs();
  await typeAmount("3");
  const routeNames = recordRenderedRoutes();

  await press("Save purchase");

  expectText("Purchase saved");
  expect(["Home", "Calendar", "Insights"].filter((name) => routeNames.has(name))).toEqual([]);
});

it("updates a hidden tab when it is shown again", async () => {
  await renderWithVisitedTabs();
  await press("3", "Save purchase");

  await press("Back");

  expectText("$36.00");
});

it("evaluates the guides and the illustration catalog only when a screen needs them", async () => {
  const app = await renderApp({ journal: { lists: [buildList()] } });
  expect(mockEvaluatedModules).toEqual([]);

  await app.navigate("SavingIdeas");

  expect(mockEvaluatedModules.sort()).toEqual(["guides", "illustrations"]);
});
