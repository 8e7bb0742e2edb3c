import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Accent } from "@/components/Headline";
import { usePlus } from "@/hooks/usePlus";
import { Drawing } from "@/illustrations/Drawing";

import { PLUS_FEATURES, type PlusFeature } from "./plusFeatures";

interface UpgradePanelProps {
  feature: PlusFeature;
  onOpenPaywall: () => void;
}

/** Says what a locked feature does, or what is kept once Plus has ended. */
export function UpgradePanel({ feature, onOpenPaywall }: UpgradePanelProps): ReactElement {
  const { hasEnded } = usePlus();
  const { headline, description, endedDescription, gradientName, drawFigure } =
    PLUS_FEATURES[feature];
  const [prefix, accent] = hasEnded ? ["Your Plus ", "has ended"] : headline;

  return (
    <EmptyState
      gradientName={gradientName}
      figure={<Drawing markup={drawFigure()} size={112} />}
      title={
        <>
          {prefix}
          <Accent>{accent}</Accent>.
        </>
      }
      message={hasEnded ? endedDescription : `${description} It’s part of Plus.`}
    >
      <Button label="See Plus" icon="star" onPress={onOpenPaywall} />
      <AppText variant="caption" color="textSecondary" align="center">
        Lists, lessons and widgets are always free.
      </AppText>
    </EmptyState>
  );
}
