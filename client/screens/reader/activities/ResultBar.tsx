import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ProgressBar";
import { applyOpacity } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { PALETTE } from "@/illustrations/palette";

/** A `ProgressBar` in the coins' color, for the inverse card. */
export function ResultBar({ fillRatio }: { fillRatio: number }): ReactElement {
  const trackColor = applyOpacity(useTheme().onInverse, 0.16);
  return <ProgressBar fillRatio={fillRatio} color={PALETTE.gold} trackColor={trackColor} />;
}
