import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { HeroBanner } from "@/components/HeroBanner";
import { IconButton } from "@/components/IconButton";
import { Mascot } from "@/components/Mascot";

import { DroppingCoin } from "./DroppingCoin";

const REGULAR_LAYOUT = { bannerHeight: 136, mascotSize: 132 };
const TALL_LAYOUT = { bannerHeight: 260, mascotSize: 200 };
const MIN_TALL_WINDOW_HEIGHT = 660;

export function HomeBanner({
  fillRatio,
  isTall,
}: {
  fillRatio: number;
  isTall?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const { bannerHeight, mascotSize } =
    isTall && height >= MIN_TALL_WINDOW_HEIGHT ? TALL_LAYOUT : REGULAR_LAYOUT;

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
      {!isTall && <DroppingCoin mascotSize={mascotSize} isFocused={isFocused} />}
      <Mascot size={mascotSize} fillRatio={fillRatio} isBreathing={isFocused} />
    </HeroBanner>
  );
}
