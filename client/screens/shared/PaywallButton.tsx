import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";

export function PaywallButton(): ReactElement {
  const navigation = useNavigation();
  return <Button label="See Plus" icon="star" onPress={() => navigation.navigate("Paywall")} />;
}
