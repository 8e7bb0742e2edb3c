import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { usePlus, type PlusState } from "@/hooks/usePlus";

function getStatusLabel({ isActive, hasEnded }: PlusState): string {
  if (isActive) return "Active";
  return hasEnded ? "Ended" : "Free plan";
}

/** The row of a `RowGroup` that shows the subscription's status and opens its screen. */
export function PlusRow(): ReactElement {
  const navigation = useNavigation();

  return (
    <Row
      icon="star"
      label="Tuckjar Plus"
      value={getStatusLabel(usePlus())}
      onPress={() => navigation.navigate("Subscription")}
    />
  );
}
