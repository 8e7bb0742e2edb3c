import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/useIsCompact";

import { ReportRangeChip } from "./ReportRangeChip";
import type { ReportState } from "./useSpendingReport";

/** A long list name is truncated to keep both chips on one line, except with large text. */
export function ReportFilters({
  listChip,
  ...reportState
}: ReportState & { listChip: ReactNode }): ReactElement {
  const isCompact = useIsCompact();

  return (
    <HStack wrap={isCompact} style={styles.row}>
      {listChip}
      <View style={!isCompact && styles.rangeChip}>
        <ReportRangeChip {...reportState} />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.xs },
  rangeChip: { maxWidth: "60%" },
});
