import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, withTiming } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";

interface ProgressBarProps {
  /** 0 to 1. */
  fillRatio: number;
  color?: string;
  trackColor?: string;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const BAR_HEIGHT = 8;

/** Decorative: the figure that it shows must also appear as text. */
export function ProgressBar({ fillRatio, color, trackColor }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const fillProps = useAnimatedProps(() => ({
    width: withTiming(`${(fillRatio * 100).toFixed(1)}%`, { duration: 400 }),
  }));

  return (
    <View aria-hidden>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect
          width="100%"
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={trackColor ?? theme.surfaceVariant}
        />
        <AnimatedRect
          animatedProps={fillProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={color ?? theme.accent}
        />
      </Svg>
    </View>
  );
}
