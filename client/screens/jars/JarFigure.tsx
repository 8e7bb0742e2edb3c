import { useEffect, useId, type ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import Svg, { ClipPath, Defs, Ellipse, G, Path, Rect } from "react-native-svg";

import { isDarkTheme } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { JAR_BODY_PATH } from "@/illustrations/drawings/jarParts";
import { PALETTE } from "@/illustrations/palette";

interface JarFigureProps {
  /** The jar's position, which selects its chart color. */
  order: number;
  /** 0 to 1. */
  fillRatio: number;
  height: number;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ASPECT_RATIO = 80 / 102;
/** Lets an editor's closing animation finish first. */
const START_DELAY_MS = 200;

// Vertical positions of the surface, in view box units.
const EMPTY_SURFACE_Y = 113;
const LOWEST_SURFACE_Y = 104;
const HIGHEST_SURFACE_Y = 34;

export function JarFigure({ order, fillRatio, height }: JarFigureProps): ReactElement {
  const theme = useTheme();
  const clipId = useId();
  const colors = isDarkTheme(theme)
    ? { glass: theme.border, lid: theme.textSecondary, highlight: theme.textSecondary }
    : { glass: PALETTE.white, lid: theme.inverseSurface, highlight: PALETTE.sky };

  const targetY =
    fillRatio > 0
      ? LOWEST_SURFACE_Y + (HIGHEST_SURFACE_Y - LOWEST_SURFACE_Y) * fillRatio
      : EMPTY_SURFACE_Y;
  const surfaceY = useSharedValue(targetY);
  const fillProps = useAnimatedProps(() => ({
    d: `M20 ${surfaceY.get()}q20 -6 40 0t40 0V120H20Z`,
  }));

  useEffect(() => {
    surfaceY.set(withDelay(START_DELAY_MS, withTiming(targetY, { duration: 600 })));
  }, [surfaceY, targetY]);

  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="20 13 80 102">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={JAR_BODY_PATH} />
          </ClipPath>
        </Defs>
        <Ellipse cx={60} cy={109} rx={34} ry={4} fill={PALETTE.ink} opacity={0.14} />
        <Path d={JAR_BODY_PATH} fill={colors.glass} stroke={theme.border} />
        <G clipPath={`url(#${clipId})`}>
          <AnimatedPath animatedProps={fillProps} fill={theme.chart[order]} />
          <Path d="M86 26q5 44-3 82h20V26Z" fill={PALETTE.ink} opacity={0.07} />
        </G>
        <Path
          d="M30 52q0-10 7-15"
          fill="none"
          stroke={colors.highlight}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect x={33} y={15} width={54} height={13} rx={5} fill={colors.lid} />
        <Rect
          x={49}
          y={18.5}
          width={22}
          height={3}
          rx={1.5}
          fill={theme.background}
          opacity={0.5}
        />
      </Svg>
    </View>
  );
}
