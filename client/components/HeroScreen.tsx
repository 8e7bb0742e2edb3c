import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useTheme } from "@/context/ThemeContext";

import { HeroBanner } from "./HeroBanner";
import { Mascot, type MascotProps } from "./Mascot";
import { ScreenBody, type ScreenBodyProps } from "./ScreenBody";
import { VStack } from "./Stack";

interface HeroScreenProps extends ScreenBodyProps {
  mascot: Omit<MascotProps, "size">;
  /** The banner's share of the window height. */
  bannerRatio?: number;
  bannerAction?: ReactNode;
}

const MAX_MASCOT_SIZE = 220;

/** A screen that opens with the mascot. It needs no navigator, so the lock and recovery use it too. */
export function HeroScreen({
  mascot,
  bannerRatio = 0.32,
  bannerAction,
  ...bodyProps
}: HeroScreenProps): ReactElement {
  const theme = useTheme();
  const bannerHeight = useWindowDimensions().height * bannerRatio;

  return (
    <VStack fill style={{ backgroundColor: theme.background }}>
      <ScreenBody
        banner={
          <HeroBanner height={bannerHeight} action={bannerAction}>
            <Mascot size={Math.min(bannerHeight, MAX_MASCOT_SIZE)} {...mascot} />
          </HeroBanner>
        }
        {...bodyProps}
      />
    </VStack>
  );
}
