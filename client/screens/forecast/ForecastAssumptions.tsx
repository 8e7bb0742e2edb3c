import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { useToday } from "@/context/TodayContext";
import type { IsoDate } from "@/domain/dates";
import { MIN_SAMPLE_DAY_COUNT } from "@/domain/forecast";
import { formatBillNames } from "@/domain/format/billText";
import { formatShortDate } from "@/domain/format/dateFormat";
import { formatCount } from "@/domain/format/text";
import { getSettingsRange } from "@/domain/periods";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { ForecastProps } from "./ForecastSummary";

function describeAllowances({ forecast, list }: ForecastProps, today: IsoDate): string {
  const { allowanceCount, endDay } = forecast;
  const changeDate = getSettingsRange(list, endDay.date).startDate;
  const sentences = [
    allowanceCount === 0
      ? "None arrives by then."
      : `${formatCount(allowanceCount, "allowance")} still to come.`,
    changeDate > today &&
      changeDate > list.startDate &&
      `Your change from ${formatShortDate(changeDate, today)} is included.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

export function ForecastAssumptions(props: ForecastProps): ReactElement {
  const { forecast, list } = props;
  const { spendingSample, includedBills, overdueBills, discardedMinor } = forecast;
  const today = useToday();
  const { formatAmount, formatBalance } = useMoneyFormat(list.currency);

  return (
    <Section title="What this assumes">
      <RowGroup>
        <Row label="Right now" value={formatBalance(forecast.startingMinor)} />
        <Row
          label="Allowances"
          value={formatAmount(forecast.allowanceTotalMinor, { showPlusSign: true })}
          description={describeAllowances(props, today)}
        />
        <Row
          label="Bills"
          value={formatAmount(-forecast.billTotalMinor)}
          description={
            includedBills.length === 0
              ? "None due by then."
              : `${formatCount(includedBills.length, "payment")}: ${formatBillNames(includedBills)}.`
          }
        />
        <Row
          label="Everyday spending"
          value={spendingSample ? formatAmount(-forecast.spendingTotalMinor) : "Not counted"}
          description={
            spendingSample
              ? `About ${formatAmount(spendingSample.dailyAverageMinor)} a day, your average over the last ${spendingSample.dayCount} days, leaving out bills.`
              : `It counts once this list is ${MIN_SAMPLE_DAY_COUNT} days old.`
          }
        />
        {discardedMinor !== 0 && (
          <Row
            label="Fresh starts"
            value={formatAmount(-discardedMinor, { showPlusSign: true })}
            description="Nothing carries over when this list resets."
          />
        )}
      </RowGroup>
      {overdueBills.length > 0 && (
        <Notice
          tone="info"
          message={`Due before today, so not counted: ${formatBillNames(overdueBills)}.`}
        />
      )}
      <Notice tone="info" message="It’s an estimate. Top-ups and surprises aren’t in it." />
    </Section>
  );
}
