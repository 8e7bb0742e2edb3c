import type { ReactElement } from "react";

import type { MoneyList } from "@/domain/schemas/list";
import { useList } from "@/hooks/useLists";

import { MissingRecordScreen } from "./MissingRecordScreen";

export interface ListGateProps {
  listId: string;
  children: (list: MoneyList) => ReactElement;
}

/** Renders `children` with the list, or an explanation if it was deleted while the screen was open. */
export function ListGate({ listId, children }: ListGateProps): ReactElement {
  const list = useList(listId);

  if (list) return children(list);
  return <MissingRecordScreen title="List removed" recordName="list" returnTabName="Home" />;
}
