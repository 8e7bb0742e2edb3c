import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HStack } from "@/components/Stack";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { ONBOARDING_PAGES } from "./onboardingPages";

export function PageDots({ pageIndex }: { pageIndex: number }): ReactElement {
  const theme = useTheme();

  return (
    <HStack
      gap="xs"
      justify="center"
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${ONBOARDING_PAGES.length}`}
    >
      {ONBOARDING_PAGES.map(({ label }, index) => (
        <View
          key={label}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: index === pageIndex ? theme.accent : theme.border },
          ]}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  currentDot: { width: 20 },
});
