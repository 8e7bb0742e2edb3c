import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";
import { SectionLabel } from "../SectionLabel";
import { HStack } from "../Stack";

interface ChartHeaderProps {
  title: string;
  legendItems: readonly { label: string; symbol: ReactElement }[];
}

export function ChartHeader({ title, legendItems }: ChartHeaderProps): ReactElement {
  return (
    <HStack wrap style={styles.header}>
      <SectionLabel style={styles.title}>{title}</SectionLabel>
      {legendItems.map(({ label, symbol }) => (
        <HStack key={label} gap="xs" aria-hidden>
          {symbol}
          <AppText variant="caption" color="textSecondary" maxScale={1.4}>
            {label}
          </AppText>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: SPACING.md, rowGap: SPACING.xs },
  title: { flexGrow: 1 },
});
