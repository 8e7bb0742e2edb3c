import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";

import { PLUS_FEATURES } from "../shared/plusFeatures";

export function FeatureList(): ReactElement {
  return (
    <RowGroup>
      {Object.values(PLUS_FEATURES).map(({ icon, benefit }) => (
        <HStack key={benefit} gap="md" style={styles.row}>
          <Icon name={icon} size={18} color="accent" />
          <AppText style={styles.label}>{benefit}</AppText>
        </HStack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  label: { flex: 1 },
});
