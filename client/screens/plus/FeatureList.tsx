import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { GradientTile } from "@/components/GradientTile";
import { HStack, VStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { Drawing } from "@/illustrations/Drawing";

import { PLUS_FEATURES } from "../shared/plusFeatures";

export function FeatureList(): ReactElement {
  return (
    <RowGroup>
      {Object.values(PLUS_FEATURES).map(({ name, summary, gradientName, drawFigure }) => (
        <HStack key={name} accessible gap="md" style={styles.row}>
          <GradientTile gradientName={gradientName} style={styles.thumbnail}>
            <Drawing markup={drawFigure()} size={36} />
          </GradientTile>
          <VStack fill>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </VStack>
        </HStack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 7 },
  thumbnail: { padding: 2, borderRadius: RADIUS.cover },
});
