import { Cover } from "@/components/Cover";
import type { Option } from "@/components/RadioList";
import { useOptionPicker } from "@/components/useOptionPicker";
import type { MoneyList } from "@/domain/schemas/list";

export function toListOption(list: MoneyList): Option<string> {
  return {
    value: list.id,
    label: list.name,
    description: list.archived ? "Archived" : undefined,
    leading: <Cover source={list} height={40} />,
  };
}

/** Returns a function that asks which of `lists` to use, and resolves with its id or null. */
export function useListPicker(): (
  lists: readonly MoneyList[],
  selectedListId?: string,
) => Promise<string | null> {
  const pickOption = useOptionPicker();
  return (lists, selectedListId) =>
    pickOption({ title: "Which list?", options: lists.map(toListOption), value: selectedListId });
}

/** `useListPicker` for the list that an action applies to. A single list is chosen without asking. */
export function useTargetListPicker(): (lists: readonly MoneyList[]) => Promise<string | null> {
  const pickList = useListPicker();
  return async (lists) => (lists.length === 1 ? lists[0].id : pickList(lists));
}
