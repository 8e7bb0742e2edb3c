import { StackActions, useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Accent, Headline } from "@/components/Headline";
import { IconButton } from "@/components/IconButton";
import { MascotRemark } from "@/components/MascotRemark";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import { getYear, type IsoMonth } from "@/domain/dates";
import { getRecordedRange } from "@/domain/reports/reportRange";
import { describePeakMonth, getYearOverview } from "@/domain/reports/yearOverview";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { HeatmapLegend } from "./MonthHeatmap";
import { MonthTile } from "./MonthTile";
import { ListChip } from "../shared/ListChip";
import { NoListsState } from "../shared/NoListsState";
import { PlusGate } from "../shared/PlusGate";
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
  const { formatAmount } = useMoneyFormat(list.currency);
  const [pickedYear, setPickedYear] = useState<number | null>(null);

  const { startDate, endDate } = getRecordedRange(context);
  const [firstYear, lastYear] = [startDate, endDate].map(getYear);
  const year = Math.min(Math.max(pickedYear ?? lastYear, firstYear), lastYear);
  const overview = useMemo(() => getYearOverview(year, context), [year, context]);
  const remarks = [describePeakMonth(overview, context), "Tap a month to open it in Calendar."];

  function openMonth(month: IsoMonth): void {
    navigation.dispatch(
      StackActions.popTo("Tabs", { screen: "Calendar", params: { listId: list.id, month } }),
    );
  }

  return (
    <>
      <Headline aria-live="polite">
        <Accent>{overview.spentMinor > 0 ? formatAmount(overview.spentMinor) : "Nothing"}</Accent>{" "}
        spent in {year}.
      </Headline>
      <HStack gap="sm">
        <View style={styles.listChip}>
          <ListChip {...selection} onChange={onChangeList} />
        </View>
        <IconButton
          icon="chevron-left"
          variant="tonal"
          accessibilityLabel="Previous year"
          disabled={year === firstYear}
          onPress={() => setPickedYear(year - 1)}
        />
        <IconButton
          icon="chevron-right"
          variant="tonal"
          accessibilityLabel="Next year"
          disabled={year === lastYear}
          onPress={() => setPickedYear(year + 1)}
        />
      </HStack>
      <HStack wrap gap="sm" align="stretch">
        {overview.months.map((grid, index) => (
          <MonthTile
            key={index}
            grid={grid}
            context={context}
            onPress={() => openMonth(grid.month)}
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

const styles = StyleSheet.create({ listChip: { flexShrink: 1, marginRight: "auto" } });
