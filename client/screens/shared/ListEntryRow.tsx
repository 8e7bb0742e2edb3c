import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EntryRow } from "@/components/EntryRow";
import { getEntryDetails } from "@/domain/format/entryText";
import type { Entry } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { useListJars } from "@/hooks/useListJars";

import { usePhotoViewer } from "../photos/PhotoViewer";

interface ListEntryRowProps {
  entry: Entry;
  list: MoneyList;
  /** For a screen that mixes the entries of several lists. */
  hasListName?: boolean;
}

/** An `EntryRow` that opens the entry's editor, or only its photos if its list is archived. */
export function ListEntryRow({ entry, list, hasListName }: ListEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const jars = useListJars(list.id);
  const viewPhotos = usePhotoViewer();
  const { photoRefs } = entry;
  const openPhotos = photoRefs.length > 0 ? () => viewPhotos({ photoRefs }) : undefined;
  const openEditor = (): void =>
    navigation.navigate("EntryEditor", { listId: list.id, entryId: entry.id });

  return (
    <EntryRow
      entry={entry}
      currency={list.currency}
      details={[hasListName && list.name, getEntryDetails(entry, jars)].filter(Boolean).join(" · ")}
      onPress={list.archived ? openPhotos : openEditor}
    />
  );
}
