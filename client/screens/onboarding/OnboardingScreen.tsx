import { useRef, useState, type ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import Onboarding from "react-native-onboarding-swiper";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ScreenBody } from "@/components/ScreenBody";
import { VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useChangeSettings } from "@/hooks/useSettings";
import type { RootStackScreenProps } from "@/navigation/routes";

import { OnboardingPage } from "./OnboardingPage";
import { ONBOARDING_PAGES } from "./onboardingPages";
import { PageDots } from "./PageDots";
import { RestoreButton } from "../backup/RestoreButton";

export function OnboardingScreen({ navigation }: RootStackScreenProps<"Onboarding">): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const changeSettings = useChangeSettings();
  const swiperRef = useRef<Onboarding>(null);
  const [pageIndex, setPageIndex] = useState(0);

  async function finishOnboarding(routeNames: ("Tabs" | "ListEditor")[]): Promise<void> {
    if (await changeSettings({ onboardingCompleted: true })) {
      navigation.reset({
        index: routeNames.length - 1,
        routes: routeNames.map((name) => ({ name })),
      });
    }
  }

  // The swiper calls `pageIndexCallback` during render, so the index comes from the scroll offset.
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <VStack fill>
      <ScreenBody
        isScrollable={false}
        footer={
          <>
            <PageDots pageIndex={pageIndex} />
            {pageIndex < ONBOARDING_PAGES.length - 1 ? (
              <Button
                label="Next"
                onPress={() => swiperRef.current?.goToPage(pageIndex + 1, !isMotionReduced)}
              />
            ) : (
              <Button
                label="Create first list"
                onPress={() => finishOnboarding(["Tabs", "ListEditor"])}
              />
            )}
            <RestoreButton onRestored={() => navigation.reset({ routes: [{ name: "Tabs" }] })} />
          </>
        }
      >
        <Onboarding
          ref={swiperRef}
          controlStatusBar={false}
          showPagination={false}
          containerStyles={styles.page}
          imageContainerStyles={styles.pageContent}
          flatlistProps={{
            onScroll: handleScroll,
            bounces: false,
            initialNumToRender: ONBOARDING_PAGES.length,
          }}
          pages={ONBOARDING_PAGES.map((content, index) => ({
            backgroundColor: theme.background,
            image: <OnboardingPage content={content} isVisible={index === pageIndex} />,
            title: <></>,
            subtitle: <></>,
          }))}
        />
      </ScreenBody>
      <View style={[styles.skip, { top: insets.top + SPACING.sm }]}>
        <Chip label="Skip" onPress={() => finishOnboarding(["Tabs"])} />
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  // The swiper gives each page the window's height, which would extend under the footer.
  page: { maxHeight: "100%" },
  pageContent: { flex: 1, paddingBottom: 0 },
  skip: { position: "absolute", right: SPACING.lg },
});
