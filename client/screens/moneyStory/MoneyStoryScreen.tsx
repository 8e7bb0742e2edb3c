import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { getListStatus } from "@/domain/ledger";
import { usePlus } from "@/hooks/usePlus";

import { StoryPreview } from "./StoryPreview";
import { useShareStory } from "./useShareStory";
import { ListChip } from "../shared/ListChip";
import { NoListsState } from "../shared/NoListsState";
import { NotStartedState } from "../shared/NotStartedState";
import { PlusGate } from "../shared/PlusGate";
import { ReportFilters } from "../shared/ReportFilters";
import { useListSelection, type ListSelection } from "../shared/useListSelection";
import { useSpendingReport } from "../shared/useSpendingReport";

interface StoryComposerProps {
  selection: ListSelection;
  onChangeList: (listId: string) => void;
}

const TITLE = "Money Story";
const FAILURE_MESSAGE = "The PDF couldn’t be made. Try again, or pick fewer days.";

function StoryComposer({ selection, onChangeList }: StoryComposerProps): ReactElement {
  const list = selection.selectedList;
  const reportState = useSpendingReport(list);
  const { status, shareStory } = useShareStory(reportState);
  const listChip = <ListChip {...selection} onChange={onChangeList} />;

  if (getListStatus(list, reportState.context.today) === "notStarted") {
    return (
      <Screen title={TITLE}>
        <ChipGroup>{listChip}</ChipGroup>
        <NotStartedState list={list} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      gap="md"
      footer={
        <>
          <Notice tone="error" message={status === "failed" ? FAILURE_MESSAGE : null} />
          <Button
            label={status === "pending" ? "Making your PDF" : "Share PDF"}
            icon="share"
            isBusy={status === "pending"}
            onPress={shareStory}
          />
        </>
      }
    >
      <Headline>
        Turn a list into <Accent>a story</Accent>.
      </Headline>
      <ReportFilters listChip={listChip} {...reportState} />
      <StoryPreview {...reportState} />
      <Notice
        tone="info"
        message="The PDF includes your notes and photos. You choose who gets it."
      />
    </Screen>
  );
}

export function MoneyStoryScreen(): ReactElement {
  const { isActive } = usePlus();
  const [listId, setListId] = useState<string>();
  const selection = useListSelection(listId);

  if (isActive && selection)
    return <StoryComposer selection={selection} onChangeList={setListId} />;
  return (
    <Screen title={TITLE}>
      <PlusGate feature="moneyStory">
        <NoListsState message="A Money Story turns a list’s entries into a PDF with charts and photos." />
      </PlusGate>
    </Screen>
  );
}
