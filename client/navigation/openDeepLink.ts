import { StackActions } from "@react-navigation/native";
import { shallowEqual } from "react-redux";

import { showToast } from "@/components/Toast";
import type { IsoDate } from "@/domain/dates";
import type { DeepLink } from "@/domain/deepLinks";
import { getListStatus } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";
import type { RootState } from "@/store/rootReducer";
import { selectActiveLists, selectList } from "@/store/selectors";

import { hasUnsavedChanges } from "./editorNavigation";
import { navigationRef, type RootStackParamList } from "./routes";

type RouteName = keyof RootStackParamList;
type Destination = { name: RouteName; params?: { listId: string } } | { errorMessage: string };

function resolveDestination(link: DeepLink, state: RootState, today: IsoDate): Destination {
  const acceptsEntries = (list: MoneyList): boolean => getListStatus(list, today) === "active";

  switch (link.kind) {
    case "list":
    case "addToList": {
      const list = selectList(state, link.listId);
      if (!list) return { errorMessage: "That list isn’t here anymore." };
      const name = link.kind === "addToList" && acceptsEntries(list) ? "EntryEditor" : "ListDetail";
      return { name, params: { listId: list.id } };
    }
    case "addToFirstList": {
      const list = selectActiveLists(state).find(acceptsEntries);
      if (!list) return { errorMessage: "There’s no list to add to yet." };
      return { name: "EntryEditor", params: { listId: list.id } };
    }
    case "quotes":
      return { name: "Quotes" };
    case "widgetHelp":
      return { name: "WidgetHelp" };
    case "malformed":
      return { errorMessage: "That link doesn’t lead anywhere in Tuckjar." };
  }
}

/** Navigates to the screen of `link`, with Home behind it. The navigator must be ready. */
export function openDeepLink(link: DeepLink, state: RootState, today: IsoDate): void {
  const destination = resolveDestination(link, state, today);
  const routes = navigationRef.getRootState()?.routes ?? [];
  const topRoute = routes.at(-1);
  const isAlreadyOpen =
    "name" in destination &&
    topRoute?.name === destination.name &&
    shallowEqual(topRoute.params, destination.params);
  const mustKeepScreens = routes.some(
    (route) => route.name === "Onboarding" || hasUnsavedChanges(route),
  );
  if (mustKeepScreens && isAlreadyOpen) return;

  if (!mustKeepScreens) navigationRef.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
  if ("name" in destination) {
    navigationRef.dispatch(StackActions.push(destination.name, destination.params));
  } else {
    showToast({ tone: "info", message: destination.errorMessage });
  }
}
