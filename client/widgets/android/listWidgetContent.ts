import type { IsoDate } from "@/domain/dates";
import { APP_URL, buildListUrl, WIDGET_HELP_URL } from "@/domain/deepLinks";

import type { Balance, ListDay, ListSnapshot, WidgetSnapshot } from "../snapshotSchema";

// targets/widgets/ListContent.swift selects the same content on iOS.

export interface BalanceContent {
  list: ListSnapshot;
  day: ListDay;
  balance: Balance;
}

export interface MessageContent {
  imageName: string;
  title: string;
  detail?: string;
  url: string;
}

const OUT_OF_DATE = { imageName: "mascot", title: "Open Tuckjar", detail: "to update" };
const UNBOUND = { imageName: "mascotEmpty", detail: "Hold to edit", url: WIDGET_HELP_URL };

/** `listId` is undefined for a widget that has not been configured. */
export function getListWidgetContent(
  snapshot: WidgetSnapshot | null,
  listId: string | undefined,
  today: IsoDate,
): BalanceContent | MessageContent {
  if (!snapshot) return { ...OUT_OF_DATE, url: APP_URL };
  if (listId === undefined) return { ...UNBOUND, title: "Choose a list" };

  const list = snapshot.lists.find(({ id }) => id === listId);
  if (!list) return { ...UNBOUND, title: "List removed" };

  const url = buildListUrl(list.id);
  if (snapshot.isLocked) return { imageName: "mascotAsleep", title: "Locked", url };

  const listMessage = { imageName: list.imageName, title: list.name, url };
  if (list.isArchived) return { ...listMessage, detail: "Archived" };

  const day = list.days.find(({ date }) => date === today);
  if (!day) return { ...OUT_OF_DATE, url };
  if (!day.balance) return { ...listMessage, detail: day.timeLeft };
  return { list, day, balance: day.balance };
}
