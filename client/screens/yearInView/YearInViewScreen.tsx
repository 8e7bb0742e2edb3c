import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";

import { MascotRemark } from "@/components/MascotRemark";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import { getYear } from "@/domain/dates";
import { getRecordedRange } from "@/domain/reports/reportRange";
import { describePeakMonth, getYearOverview } from "@/domain/reports/yearOverview";

import { HeatmapLegend } from "./MonthHeatmap";
import { MonthTile } from "./MonthTile";
import { ListChip } from "../shared/ListChip";
import { NoListsState } from "../shared/NoListsState";
import { PlusGate } from "../shared/PlusGate";
import { SpendingHeader } from "../shared/SpendingHeader";
import { useListSelection, type ListSelection } from "../shared/useListSelection";
import { useReportContext } from "../shared/useReportContext";

interface YearGridProps {
  selection: ListSelection;
  onChangeList: (listId: string) => void;
}

function YearGrid({ selection, onChangeList }: YearGridProps): ReactElement {
  const navigation = useNavigation();
  const list = selection.selectedList;
  const context = useReportContext(list);
  const [pickedYear, setPickedYear] = useState<number | null>(null);

  const { startDate, endDate } = getRecordedRange(context);
  const [firstYear, lastYear] = [startDate, endDate].map(getYear);
  const year = Math.min(Math.max(pickedYear ?? lastYear, firstYear), lastYear);
  const overview = useMemo(() => getYearOverview(year, context), [year, context]);
  const remarks = [describePeakMonth(overview, context), "Tap a month to see each day."];

  return (
    <>
      <SpendingHeader
        spentMinor={overview.spentMinor}
        currency={list.currency}
        rangeName={String(year)}
        listChip={<ListChip {...selection} onChange={onChangeList} />}
        unitName="year"
        hasPrevious={year > firstYear}
        hasNext={year < lastYear}
        onStep={(offset) => setPickedYear(year + offset)}
      />
      <HStack wrap gap="sm" align="stretch">
        {overview.months.map((grid, index) => (
          <MonthTile
            key={index}
            grid={grid}
            context={context}
            onPress={() =>
              navigation.navigate("CalendarMonth", { listId: list.id, month: grid.month })
            }
          />
        ))}
      </HStack>
      <HeatmapLegend />
      <MascotRemark>{remarks.filter(Boolean).join(" ")}</MascotRemark>
    </>
  );
}

export function YearInViewScreen(): ReactElement {
  const [listId, setListId] = useState<string>();
  const selection = useListSelection(listId);

  return (
    <Screen title="Year in View" gap="md">
      <PlusGate feature="yearInView">
        {selection ? (
          <YearGrid selection={selection} onChangeList={setListId} />
        ) : (
          <NoListsState message="Every day of your year will show up here, month by month." />
        )}
      </PlusGate>
    </Screen>
  );
}
