import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent } from "@/components/Headline";
import { Mascot } from "@/components/Mascot";
import { Screen } from "@/components/Screen";
import { useToday } from "@/context/TodayContext";
import { getLaterDate } from "@/domain/dates";
import { formatShortDate } from "@/domain/format/dateFormat";
import { getListStatus } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";

import { ListGate, type ListGateProps } from "./ListGate";
import { useListActions } from "./useListActions";

function InactiveListScreen({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { saveUnarchivedList } = useListActions(list);
  const figure = <Mascot size={104} isAsleep />;

  return (
    <Screen title={list.name} kind="editor">
      {list.archived ? (
        <EmptyState
          figure={figure}
          title={
            <>
              This list is <Accent>archived</Accent>.
            </>
          }
          message="Bring it back to add or change anything."
        >
          <Button label="Unarchive" onPress={saveUnarchivedList} />
        </EmptyState>
      ) : (
        <EmptyState
          figure={figure}
          title={
            <>
              Starts on <Accent>{formatShortDate(list.startDate, today)}</Accent>.
            </>
          }
          message="There’s no money in this list until then."
        >
          <Button
            label="Change the start date"
            onPress={() => navigation.navigate("ListEditor", { listId: list.id })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

/** `ListGate` for screens that change money. It also stops archived and not yet started lists. */
export function ActiveListGate({ listId, children }: ListGateProps): ReactElement {
  const today = useToday();
  // The date can move back after traveling west, which must not unmount an open form.
  const [openingDate] = useState(today);

  return (
    <ListGate listId={listId}>
      {(list) =>
        getListStatus(list, getLaterDate(today, openingDate)) === "active" ? (
          children(list)
        ) : (
          <InactiveListScreen list={list} />
        )
      }
    </ListGate>
  );
}
