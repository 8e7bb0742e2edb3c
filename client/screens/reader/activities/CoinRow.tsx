import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { HStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { PALETTE } from "@/illustrations/palette";

const COIN_SIZE = 28;
const MAX_COIN_COUNT = 52;

/** One line of coins, which overlap when they no longer fit side by side. Decorative. */
export function CoinRow({ count }: { count: number }): ReactElement {
  return (
    <HStack aria-hidden style={styles.row}>
      {Array.from({ length: Math.min(count, MAX_COIN_COUNT) }, (_, index) => (
        <View key={index} style={styles.slot}>
          <Animated.View entering={ZoomIn.duration(180)} style={styles.coin}>
            <View style={styles.ring} />
          </Animated.View>
        </View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: COIN_SIZE },
  slot: { flex: 1, maxWidth: COIN_SIZE + SPACING.xs },
  coin: {
    width: COIN_SIZE,
    height: COIN_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PALETTE.gold,
    backgroundColor: PALETTE.yellow,
  },
  ring: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: PALETTE.gold },
});
