import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { EntryRow } from "@/components/EntryRow";
import { SectionLabel } from "@/components/SectionLabel";
import { formatTransferRoute } from "@/domain/format/entryText";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useListJars } from "@/hooks/useListJars";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

/** `entries` are transfers and shared top-ups. A top-up shows each jar's share. */
export function RecentJarEntries({
  list,
  entries,
}: {
  list: MoneyList;
  entries: readonly Entry[];
}): ReactElement {
  const navigation = useNavigation();
  const jars = useListJars(list.id);
  const { formatAmount } = useMoneyFormat(list.currency);

  function getDetails(entry: Entry): string {
    return entry.allocations
      ? entry.allocations.map(({ amountMinor }) => formatAmount(amountMinor)).join(" · ")
      : formatTransferRoute(entry, jars);
  }

  function openEditor(entryId: string): void {
    navigation.navigate("EntryEditor", { listId: list.id, entryId });
  }

  return (
    <>
      <SectionLabel>Moved and shared lately</SectionLabel>
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            currency={list.currency}
            details={getDetails(entry)}
            onPress={list.archived ? undefined : () => openEditor(entry.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
