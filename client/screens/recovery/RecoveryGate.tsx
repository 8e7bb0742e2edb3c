import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { HeroScreen } from "@/components/HeroScreen";
import { useAppStore } from "@/hooks/useAppStore";

/** Renders `children` only when the journal is safe to write to. */
export function RecoveryGate({
  onRetryLoad,
  children,
}: PropsWithChildren<{ onRetryLoad: () => Promise<void> }>): ReactNode {
  const loadStatus = useAppStore().getLoadStatus();

  if (loadStatus === "loaded" || loadStatus === "empty") return children;
  return (
    <HeroScreen
      mascot={{ isAsleep: true }}
      footer={<Button label="Try again" onPress={onRetryLoad} />}
    >
      <Headline align="center">
        Your journal <Accent>didn’t open</Accent>.
      </Headline>
      <AppText color="textSecondary" align="center">
        Nothing has been changed or erased.
      </AppText>
    </HeroScreen>
  );
}
