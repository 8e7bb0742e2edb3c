import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";

import { usePlus } from "@/hooks/usePlus";

import type { PlusFeature } from "./plusFeatures";
import { UpgradePanel } from "./UpgradePanel";

/** Renders `children` with Plus, and otherwise the upgrade panel. It belongs inside a `Screen`. */
export function PlusGate({
  feature,
  children,
}: PropsWithChildren<{ feature: PlusFeature }>): ReactNode {
  const navigation = useNavigation();
  const { isActive } = usePlus();

  if (isActive) return children;
  return <UpgradePanel feature={feature} onOpenPaywall={() => navigation.navigate("Paywall")} />;
}
