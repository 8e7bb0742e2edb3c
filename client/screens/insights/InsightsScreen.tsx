import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { Accent, Headline } from "@/components/Headline";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { getHighlights, getReportHeadline } from "@/domain/format/reportText";
import { getListStatus } from "@/domain/ledger";
import type { TabScreenProps } from "@/navigation/routes";

import { NoSpendingState } from "./NoSpendingState";
import { PartsCard } from "./PartsCard";
import { TrendCard } from "./TrendCard";
import { ListChip } from "../shared/ListChip";
import { NoListsState } from "../shared/NoListsState";
import { NotStartedState } from "../shared/NotStartedState";
import { ReportFilters } from "../shared/ReportFilters";
import { useListSelection, type ListSelection } from "../shared/useListSelection";
import { useSpendingReport } from "../shared/useSpendingReport";

interface InsightsProps {
  selection: ListSelection;
  onChangeList: (listId: string) => void;
}

function Insights({ selection, onChangeList }: InsightsProps): ReactElement {
  const list = selection.selectedList;
  const reportState = useSpendingReport(list);
  const { report, context } = reportState;
  const { prefix, accent, suffix } = getReportHeadline(report, context);
  const listChip = <ListChip {...selection} onChange={onChangeList} />;

  if (getListStatus(list, context.today) === "notStarted") {
    return (
      <>
        <ChipGroup>{listChip}</ChipGroup>
        <NotStartedState list={list} />
      </>
    );
  }
  return (
    <>
      <Headline>
        {prefix}
        <Accent>{accent}</Accent>
        {suffix}
      </Headline>
      <ReportFilters listChip={listChip} {...reportState} />
      {report.spentMinor === 0 ? (
        <NoSpendingState {...reportState} />
      ) : (
        <>
          <TrendCard report={report} context={context} />
          <PartsCard report={report} context={context} />
          <RowGroup>
            {getHighlights(report, context).map((highlight) => (
              <Row key={highlight.label} {...highlight} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function InsightsScreen({ navigation, route }: TabScreenProps<"Insights">): ReactElement {
  const selection = useListSelection(route.params?.listId);

  return (
    <Screen title="Insights" kind="tab" gap="md">
      {selection ? (
        <Insights
          selection={selection}
          onChangeList={(listId) => navigation.setParams({ listId })}
        />
      ) : (
        <NoListsState message="Once you write down a purchase or two, you’ll see where your money goes." />
      )}
    </Screen>
  );
}
