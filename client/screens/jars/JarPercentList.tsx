import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { SectionLabel } from "@/components/SectionLabel";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { formatFrequency } from "@/domain/format/scheduleText";
import type { JarSummary } from "@/domain/jarSummary";
import type { Schedule } from "@/domain/schedule";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface JarPercentListProps {
  jars: readonly JarSummary[];
  currency: string;
  schedule: Schedule;
  /** Omit it for a read-only list. */
  onEdit?: () => void;
}

export function JarPercentList({
  jars,
  currency,
  schedule,
  onEdit,
}: JarPercentListProps): ReactElement {
  const theme = useTheme();
  const { formatAmount } = useMoneyFormat(currency);

  return (
    <>
      <SectionLabel>Each allowance is shared</SectionLabel>
      <RowGroup>
        {jars.map(({ id, name, order, targetPercent, allowanceShareMinor }) => (
          <Row
            key={id}
            label={name}
            description={
              allowanceShareMinor === null
                ? "Not in your plan. It goes away once it’s at zero."
                : `${formatAmount(allowanceShareMinor)} ${formatFrequency(schedule)}`
            }
            leading={<View style={[styles.colorBar, { backgroundColor: theme.chart[order] }]} />}
            trailing={<AppText variant="title">{targetPercent}%</AppText>}
          />
        ))}
        {onEdit && <Row label="Change names or shares" onPress={onEdit} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 6, height: 32, borderRadius: RADIUS.pill },
});
