import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { Drawing } from "@/illustrations/Drawing";
import { drawCoin, drawSparkle, drawStarShape } from "@/illustrations/drawings/primitives";
import { PALETTE } from "@/illustrations/palette";

/** Lets a screen transition finish first. */
const START_DELAY_MS = 250;
const DURATION_MS = 1400;
const PARTICLE_COUNT = 18;
const FALL_DISTANCE = 70;
const PARTICLE_MARKUPS = [
  drawCoin(60, 58, 52),
  drawSparkle(60, 60, 58),
  drawStarShape(60, 60, 44, PALETTE.coral),
  drawCoin(60, 58, 40),
  drawStarShape(60, 60, 36, PALETTE.purple),
];

interface ParticleProps {
  index: number;
  /** 0 to 1, linear in time. */
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const maxDistance = 80 + (index % 3) * 36;
  const particleStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = maxDistance * (1 - (1 - time) ** 3);
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance * 0.7 + FALL_DISTANCE * time ** 2 },
        { rotate: `${(index % 2 === 0 ? 200 : -200) * time}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, particleStyle]}>
      <Drawing markup={PARTICLE_MARKUPS[index % PARTICLE_MARKUPS.length]} size={26} />
    </Animated.View>
  );
}

/** Plays one burst of coins and sparkles from the center of its parent when it mounts. */
export function Celebration(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    );
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View style={styles.container} aria-hidden>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  particle: { position: "absolute" },
});
