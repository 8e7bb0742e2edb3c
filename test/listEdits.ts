import { applySettingsEdit, getTimingChoice } from "@/domain/listChanges";
import type { MoneyList } from "@/domain/schemas/list";

import { buildList } from "./builders";

export const MONTHLY_80 = {
  interval: "monthly",
  resetWeekday: null,
  resetMonthDay: 1,
  allowanceMinor: 8000,
} as const;

export function buildEdit(list: MoneyList, fields: Partial<MoneyList>) {
  return { settings: buildList(fields), startDate: fields.startDate ?? list.startDate };
}

/** Applies default settings overridden by `fields`, with the default timing unless one is given. */
export function editList(
  list: MoneyList,
  fields: Partial<MoneyList>,
  today: string,
  timing?: string,
) {
  const edit = buildEdit(list, fields);
  return applySettingsEdit(
    list,
    edit,
    timing ?? getTimingChoice(list, edit, today)?.defaultOption ?? "now",
    today,
  );
}
