import { useOptionPicker } from "@/components/useOptionPicker";
import type { MoneyList } from "@/domain/schemas/list";

import { toListOption } from "../shared/useListPicker";

type ListChoice = MoneyList | "none";

interface ListRequest {
  lists: readonly MoneyList[];
  selection?: ListChoice;
  noListDescription: string;
}

/** Returns a function that offers `lists` and "No list". It resolves with null on dismissal. */
export function useBillListPicker(): (request: ListRequest) => Promise<ListChoice | null> {
  const pickOption = useOptionPicker();

  return async ({ lists, selection, noListDescription }) => {
    const value = await pickOption({
      title: "Paid from which list?",
      options: [
        ...lists.map(toListOption),
        { value: "none", label: "No list", description: noListDescription },
      ],
      value: selection === "none" ? selection : selection?.id,
    });
    if (value === null) return null;
    return lists.find(({ id }) => id === value) ?? "none";
  };
}
