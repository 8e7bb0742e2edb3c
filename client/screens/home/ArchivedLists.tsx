import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { Row } from "@/components/Row";
import { SectionLabel } from "@/components/SectionLabel";
import type { MoneyList } from "@/domain/schemas/list";
import { useArchivedLists } from "@/hooks/useLists";
import { useListSummary } from "@/hooks/useListSummary";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

function ArchivedListRow({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const { remainingMinor } = useListSummary(list);
  const { formatBalance } = useMoneyFormat(list.currency);

  return (
    <Row
      leading={<Cover source={list} height={40} />}
      label={list.name}
      value={formatBalance(remainingMinor)}
      onPress={() => navigation.navigate("ListDetail", { listId: list.id })}
    />
  );
}

export function ArchivedLists(): ReactElement | null {
  const lists = useArchivedLists();

  if (lists.length === 0) return null;
  return (
    <>
      <SectionLabel>Archived lists</SectionLabel>
      <RowGroup>
        {lists.map((list) => (
          <ArchivedListRow key={list.id} list={list} />
        ))}
      </RowGroup>
    </>
  );
}
