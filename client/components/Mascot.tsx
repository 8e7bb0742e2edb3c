import { useEffect, useMemo, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Drawing } from "@/illustrations/Drawing";
import { drawMascot } from "@/illustrations/drawings/mascot";

export interface MascotProps {
  size: number;
  /** The coin level, from 0 to 1. */
  fillRatio?: number;
  isAsleep?: boolean;
  hasCoinAbove?: boolean;
  /** Pass the screen's focus state, so that a hidden screen runs no animation. */
  isAnimated?: boolean;
}

const CYCLE_DURATION_MS = 4000;

export function Mascot({
  size,
  fillRatio = 0.8,
  isAsleep,
  hasCoinAbove,
  isAnimated,
}: MascotProps): ReactElement {
  const markup = useMemo(
    () => drawMascot({ fillRatio, isAsleep, hasCoinAbove }),
    [fillRatio, isAsleep, hasCoinAbove],
  );
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const timingConfig = { duration: CYCLE_DURATION_MS / 2, easing: Easing.inOut(Easing.sin) };
    scale.set(isAnimated ? withRepeat(withTiming(1.035, timingConfig), -1, true) : 1);
  }, [isAnimated, scale]);

  return (
    <Animated.View style={[{ transformOrigin: "bottom" }, scaleStyle]}>
      <Drawing markup={markup} size={size} />
    </Animated.View>
  );
}
