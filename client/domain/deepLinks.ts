import { idSchema } from "./schemas/fields";

export type DeepLink =
  | { kind: "list" | "addToList"; listId: string }
  | { kind: "addToFirstList" | "quotes" | "widgetHelp" | "malformed" };

export const APP_URL = "tuckjar://";
export const ADD_ENTRY_URL = `${APP_URL}add`;
export const QUOTES_URL = `${APP_URL}quotes`;
export const WIDGET_HELP_URL = `${APP_URL}widgets`;

export function buildListUrl(listId: string): string {
  return `${APP_URL}list/${listId}`;
}

export function buildAddToListUrl(listId: string): string {
  return `${buildListUrl(listId)}/add`;
}

function parseListPath(path: string): DeepLink {
  const [, listId, addSuffix] = /^list\/([^/]+)(\/add)?$/i.exec(path) ?? [];
  if (!idSchema.safeParse(listId).success) return { kind: "malformed" };
  return { kind: addSuffix ? "addToList" : "list", listId };
}

/** Returns null for a URL that only launches the app, including any URL of another scheme. */
export function parseDeepLink(url: string): DeepLink | null {
  const match = /^tuckjar:([^?#]*)/i.exec(url.trim());
  if (!match) return null;

  const path = match[1].split("/").filter(Boolean).join("/");
  switch (path.toLowerCase()) {
    case "":
    case "expo-development-client":
      return null;
    case "add":
      return { kind: "addToFirstList" };
    case "quotes":
      return { kind: "quotes" };
    case "widgets":
      return { kind: "widgetHelp" };
    default:
      return parseListPath(path);
  }
}
