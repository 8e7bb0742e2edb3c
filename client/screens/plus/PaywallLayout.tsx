import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Headline } from "@/components/Headline";
import { HeroScreen } from "@/components/HeroScreen";
import { IconButton } from "@/components/IconButton";
import { VStack } from "@/components/Stack";

interface PaywallLayoutProps {
  headline: ReactNode;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  headline,
  subtitle,
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  const navigation = useNavigation();

  return (
    <HeroScreen
      mascot={{ hasCoinAbove: true, isAnimated: useIsFocused() }}
      bannerRatio={0.15}
      bannerAction={
        <IconButton
          icon="x"
          variant="surface"
          accessibilityLabel="Close"
          onPress={() => navigation.goBack()}
        />
      }
      gap="md"
      footer={footer}
    >
      <VStack gap="xs">
        <AppText variant="label" color="accent" align="center">
          Tuckjar Plus
        </AppText>
        <Headline align="center">{headline}</Headline>
        <AppText variant="caption" color="textSecondary" align="center" maxScale={1.4}>
          {subtitle}
        </AppText>
      </VStack>
      {children}
    </HeroScreen>
  );
}
