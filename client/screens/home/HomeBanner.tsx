import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { HeroBanner } from "@/components/HeroBanner";
import { IconButton } from "@/components/IconButton";
import { Mascot } from "@/components/Mascot";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import { DroppingCoin } from "./DroppingCoin";

const SHORT_LAYOUT = { bannerHeight: 92, mascotSize: 96 };
const REGULAR_LAYOUT = { bannerHeight: 136, mascotSize: 132 };
const TALL_LAYOUT = { bannerHeight: 260, mascotSize: 200 };

export function HomeBanner({
  fillRatio,
  isEmpty,
}: {
  fillRatio: number;
  /** True when there are no lists. */
  isEmpty?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [fullLayout, reducedLayout] = isEmpty
    ? [TALL_LAYOUT, REGULAR_LAYOUT]
    : [REGULAR_LAYOUT, SHORT_LAYOUT];
  const { bannerHeight, mascotSize } = useIsShortWindow() ? reducedLayout : fullLayout;

  return (
    <HeroBanner
      height={bannerHeight}
      action={
        <IconButton
          icon="settings"
          variant="surface"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      {!isEmpty && <DroppingCoin mascotSize={mascotSize} isFocused={isFocused} />}
      <Mascot size={mascotSize} fillRatio={fillRatio} isAnimated={isFocused} />
    </HeroBanner>
  );
}
