import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { Headline } from "@/components/Headline";
import { HeroBanner } from "@/components/HeroBanner";
import { VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useFontScale } from "@/context/DeviceSettingsContext";

export interface OnboardingContent {
  label: string;
  headline: ReactNode;
  message: string;
  renderFigure: (size: number) => ReactElement;
}

/** The height that the text and the buttons need below the banner, at the default text size. */
const RESERVED_HEIGHT = 480;
const MIN_BANNER_HEIGHT = 150;
const MAX_FIGURE_SIZE = 256;

export function OnboardingPage({
  content,
  isVisible,
}: {
  content: OnboardingContent;
  isVisible: boolean;
}): ReactElement {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT * useFontScale();
  const bannerHeight = Math.max(availableHeight, MIN_BANNER_HEIGHT);
  const isShortWindow = bannerHeight === MIN_BANNER_HEIGHT;

  return (
    <ScrollView bounces={false} aria-hidden={!isVisible} style={styles.page}>
      <HeroBanner height={bannerHeight}>
        {content.renderFigure(Math.min(bannerHeight - SPACING.lg, MAX_FIGURE_SIZE))}
      </HeroBanner>
      <VStack gap={isShortWindow ? "sm" : "md"} style={styles.text}>
        <AppText variant="label" color="accent" align="center">
          {content.label}
        </AppText>
        <Headline variant={isShortWindow ? "headline" : "hero"} align="center">
          {content.headline}
        </Headline>
        <AppText color="textSecondary" align="center">
          {content.message}
        </AppText>
      </VStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: "stretch" },
  text: { paddingHorizontal: SPACING.xl + SPACING.xs, paddingTop: SPACING.lg },
});
