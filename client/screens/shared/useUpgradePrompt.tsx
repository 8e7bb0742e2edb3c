import { useNavigation } from "@react-navigation/native";

import { Sheet } from "@/components/Sheet";
import { useOverlay } from "@/context/OverlayContext";

import type { PlusFeature } from "./plusFeatures";
import { UpgradePanel } from "./UpgradePanel";

/** Returns a function that shows the upgrade panel as a sheet. The paywall opens above the current screen. */
export function useUpgradePrompt(): (feature: PlusFeature) => Promise<void> {
  const navigation = useNavigation();
  const { openOverlay } = useOverlay();

  return async (feature) => {
    const isAccepted = await openOverlay<boolean>((closeOverlay) => (
      <Sheet title="Tuckjar Plus" onDismiss={() => closeOverlay(false)}>
        <UpgradePanel feature={feature} onOpenPaywall={() => closeOverlay(true)} />
      </Sheet>
    ));
    if (isAccepted) navigation.navigate("Paywall");
  };
}
