import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import type { MoneyList } from "@/domain/schemas/list";

import { useListPicker } from "./useListPicker";

interface ListChipProps {
  lists: readonly MoneyList[];
  selectedList: MoneyList;
  onChange: (listId: string) => void;
}

export function ListChip({ lists, selectedList, onChange }: ListChipProps): ReactElement {
  const pickList = useListPicker();

  async function handlePress(): Promise<void> {
    const listId = await pickList(lists, selectedList.id);
    if (listId) onChange(listId);
  }

  return (
    <Chip
      label={selectedList.name}
      accessibilityLabel={`List, ${selectedList.name}`}
      hasMenu
      onPress={handlePress}
    />
  );
}
