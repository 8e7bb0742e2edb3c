import { useState, type ReactElement, type ReactNode } from "react";

import { ChipGroup } from "@/components/Chip";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { VStack } from "@/components/Stack";
import type { MoneyList } from "@/domain/schemas/list";
import { useActiveLists } from "@/hooks/useLists";

import { ForecastAssumptions } from "./ForecastAssumptions";
import { ForecastChart } from "./ForecastChart";
import { ForecastBalanceCard, ForecastHeadline } from "./ForecastSummary";
import { UnlinkedBills } from "./UnlinkedBills";
import { useForecast } from "./useForecast";
import { ListChip } from "../shared/ListChip";
import { NoListsState } from "../shared/NoListsState";
import { PlusGate } from "../shared/PlusGate";

const RANGE_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));
const DEFAULT_DAY_COUNT = 30;

function ListForecast({ list, listChip }: { list: MoneyList; listChip: ReactNode }): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const forecast = useForecast(list, dayCount);

  return (
    <>
      <VStack gap="sm">
        <ForecastHeadline forecast={forecast} list={list} />
        <ChipGroup>{listChip}</ChipGroup>
        <SegmentedControl
          accessibilityLabel="How far ahead"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </VStack>
      <ForecastBalanceCard forecast={forecast} list={list} />
      <ForecastChart key={`${list.id}/${dayCount}`} forecast={forecast} currency={list.currency} />
      <ForecastAssumptions forecast={forecast} list={list} />
      <UnlinkedBills occurrences={forecast.unlinkedBills} />
    </>
  );
}

export function ForecastScreen(): ReactElement {
  const lists = useActiveLists();
  const [selectedListId, setSelectedListId] = useState<string>();
  const list = lists.find(({ id }) => id === selectedListId) ?? lists.at(0);

  return (
    <Screen title="Forecast">
      <PlusGate feature="forecast">
        {list ? (
          <ListForecast
            list={list}
            listChip={<ListChip lists={lists} selectedList={list} onChange={setSelectedListId} />}
          />
        ) : (
          <NoListsState message="Once you have one, you’ll see where its money is heading." />
        )}
      </PlusGate>
    </Screen>
  );
}
