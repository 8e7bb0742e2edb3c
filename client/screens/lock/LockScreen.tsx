import type { ReactElement } from "react";
import { BackHandler } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { HeroScreen } from "@/components/HeroScreen";
import { Notice } from "@/components/Notice";
import type { ScreenBodyProps } from "@/components/ScreenBody";
import { VStack } from "@/components/Stack";
import { useBackButton } from "@/hooks/useBackButton";

interface LockScreenProps {
  isPrompting: boolean;
  errorMessage: string | undefined;
  onUnlock: () => void;
}

function LockLayout({ children, footer }: ScreenBodyProps): ReactElement {
  return (
    <HeroScreen mascot={{ isAsleep: true }} bannerRatio={0.4} footer={footer}>
      <VStack fill gap="md" justify="center">
        {children}
      </VStack>
    </HeroScreen>
  );
}

export function LockScreen({ isPrompting, errorMessage, onUnlock }: LockScreenProps): ReactElement {
  useBackButton(BackHandler.exitApp);

  return (
    <LockLayout
      footer={
        <>
          <VStack align="center">
            <Notice tone="error" message={errorMessage} />
          </VStack>
          <Button label="Unlock" icon="unlock" isBusy={isPrompting} onPress={onUnlock} />
        </>
      }
    >
      <Headline variant="hero" align="center">
        Tuckjar is <Accent>locked</Accent>.
      </Headline>
      <AppText color="textSecondary" align="center">
        Open it the way you unlock your phone.
      </AppText>
    </LockLayout>
  );
}

/** What the app switcher shows while the lock is enabled. */
export function PrivacyCover(): ReactElement {
  return (
    <LockLayout>
      <Headline variant="hero" align="center">
        All <Accent>tucked away</Accent>.
      </Headline>
    </LockLayout>
  );
}
