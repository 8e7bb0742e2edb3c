import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EntryRow } from "@/components/EntryRow";
import { getEntryDetails } from "@/domain/entryText";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useListJars } from "@/hooks/useListJars";

/** An `EntryRow` that opens the entry's editor, unless its list is archived. */
export function ListEntryRow({ entry, list }: { entry: Entry; list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const jars = useListJars(list.id);
  const openEditor = (): void =>
    navigation.navigate("EntryEditor", { listId: list.id, entryId: entry.id });

  return (
    <EntryRow
      entry={entry}
      currency={list.currency}
      details={getEntryDetails(entry, jars)}
      onPress={list.archived ? undefined : openEditor}
    />
  );
}
