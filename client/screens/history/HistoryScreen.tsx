import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { EntryList } from "@/components/EntryList";
import { Accent } from "@/components/Headline";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { VStack } from "@/components/Stack";
import { ENTRY_TYPE_LABELS } from "@/domain/format/entryText";
import { PART_LABELS } from "@/domain/parts";
import { ENTRY_TYPES, PARTS } from "@/domain/schemas/entry";
import type { MoneyList } from "@/domain/schemas/list";
import { Drawing } from "@/illustrations/Drawing";
import { drawMagnifier } from "@/illustrations/drawings/planning";
import type { RootStackScreenProps } from "@/navigation/routes";

import { DateFilter } from "./DateFilter";
import { OptionFilter } from "./OptionFilter";
import { ResultSummary } from "./ResultSummary";
import { useHistorySearch, type HistorySearch } from "./useHistorySearch";
import { ListEntryRow } from "../shared/ListEntryRow";
import { ListGate } from "../shared/ListGate";

function FilterChips({ search }: { search: HistorySearch }): ReactElement {
  const { filters, updateFilters } = search;

  return (
    <ChipGroup>
      <OptionFilter
        name="Type"
        values={ENTRY_TYPES}
        labels={ENTRY_TYPE_LABELS}
        value={filters.type}
        onChange={(type) => updateFilters({ type })}
      />
      <DateFilter search={search} />
      <OptionFilter
        name="Part"
        values={PARTS}
        labels={PART_LABELS}
        value={filters.part}
        onChange={(part) => updateFilters({ part })}
      />
    </ChipGroup>
  );
}

function NoEntriesState({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      title={
        <>
          Nothing <Accent>written down</Accent> yet.
        </>
      }
      message="Every purchase, top-up and note in this list shows up here, ready to search."
    >
      {!list.archived && (
        <Button
          label="Add entry"
          icon="plus"
          onPress={() => navigation.navigate("EntryEditor", { listId: list.id })}
        />
      )}
    </EmptyState>
  );
}

function NoMatchesState({ onReset }: { onReset: () => void }): ReactElement {
  return (
    <EmptyState
      gradientName="blue"
      figure={<Drawing markup={drawMagnifier()} size={104} />}
      title={
        <>
          Nothing <Accent>matches</Accent> that.
        </>
      }
      message="Try a shorter word, an exact amount or fewer filters."
    >
      <Button label="Show everything" variant="secondary" onPress={onReset} />
    </EmptyState>
  );
}

function History({ list }: { list: MoneyList }): ReactElement {
  const search = useHistorySearch(list);
  const isEmpty = search.entries.length === 0;

  return (
    <Screen
      title={`History · ${list.name}`}
      isScrollable={isEmpty}
      headerActions={
        search.hasFilters && (
          <Button label="Clear all" variant="text" size="small" onPress={search.resetSearch} />
        )
      }
    >
      {isEmpty ? (
        <NoEntriesState list={list} />
      ) : (
        <EntryList
          entries={search.results}
          renderRow={(entry) => <ListEntryRow entry={entry} list={list} />}
          header={
            <VStack gap="md">
              <SearchField
                placeholder="Search a note or amount"
                value={search.query}
                onChangeText={search.setQuery}
              />
              <FilterChips search={search} />
              <ResultSummary search={search} currency={list.currency} />
            </VStack>
          }
          emptyState={<NoMatchesState onReset={search.resetSearch} />}
        />
      )}
    </Screen>
  );
}

export function HistoryScreen({ route }: RootStackScreenProps<"History">): ReactElement {
  return (
    <ListGate listId={route.params.listId}>
      {(list) => <History key={list.id} list={list} />}
    </ListGate>
  );
}
