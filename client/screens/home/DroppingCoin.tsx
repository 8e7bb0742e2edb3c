import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useEntriesByList } from "@/hooks/useListEntries";
import { Drawing } from "@/illustrations/Drawing";
import { drawCoin } from "@/illustrations/drawings/primitives";

const COIN_MARKUP = drawCoin(60, 9, 8);
/** Lets the editor's closing animation finish first. */
const START_DELAY_MS = 250;
/** The coin rises, falls behind the lid, then fades in at its original position. */
const KEYFRAMES = [0, 0.2, 0.45, 0.5, 0.7, 1];

/** The coin above the mascot's lid. It drops into the jar when Home is shown after an entry changed. */
export function DroppingCoin({
  mascotSize,
  isFocused,
}: {
  mascotSize: number;
  isFocused: boolean;
}): ReactElement {
  const entries = useEntriesByList();
  const lastShownEntries = useRef(entries);
  const progress = useSharedValue(1);
  const coinStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [1, 1, 1, 0, 0, 1]),
    transform: [
      {
        translateY:
          interpolate(progress.get(), KEYFRAMES, [0, -0.1, 0.16, 0.16, 0, 0]) * mascotSize,
      },
    ],
  }));

  useEffect(() => {
    if (!isFocused || entries === lastShownEntries.current) return;
    lastShownEntries.current = entries;
    progress.set(0);
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration: 1100, easing: Easing.linear })),
    );
  }, [entries, isFocused, progress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, coinStyle]}>
      <Drawing markup={COIN_MARKUP} size={mascotSize} />
    </Animated.View>
  );
}
