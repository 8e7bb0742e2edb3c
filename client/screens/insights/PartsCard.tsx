import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { ChartText } from "@/components/charts/ChartText";
import { LabeledBar } from "@/components/LabeledBar";
import { SectionLabel } from "@/components/SectionLabel";
import { HStack, VStack } from "@/components/Stack";
import { useTheme } from "@/context/ThemeContext";
import { getFillRatio } from "@/domain/arithmetic";
import { formatShare } from "@/domain/format/reportText";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { ReportProps } from "../shared/useSpendingReport";

export function PartsCard({ report, context }: ReportProps): ReactElement {
  const theme = useTheme();
  const { formatAmount } = useMoneyFormat(context.list.currency);

  return (
    <Card>
      <SectionLabel>Where it went</SectionLabel>
      {report.parts.map(({ label, colorIndex, spentMinor }) => (
        <LabeledBar
          key={label}
          label={label}
          value={`${formatAmount(spentMinor)} · ${formatShare(spentMinor, report.spentMinor)}`}
          fillRatio={getFillRatio(spentMinor, report.spentMinor)}
          color={theme.chart[colorIndex]}
        />
      ))}
      <HStack aria-hidden>
        <VStack fill>
          <ChartText>0%</ChartText>
        </VStack>
        <ChartText>50%</ChartText>
        <VStack fill>
          <ChartText align="right">100%</ChartText>
        </VStack>
      </HStack>
    </Card>
  );
}
