import type { ReactElement } from "react";

import { Accent, Headline } from "@/components/Headline";
import type { TextVariant } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface ResultHeadlineProps {
  /** The remaining amount after the purchase. */
  remainingMinor: number;
  billTotalMinor: number;
  currency: string;
  variant: TextVariant;
}

function getSentence(
  { remainingMinor, billTotalMinor }: ResultHeadlineProps,
  balance: string,
): [prefix: string, accent: string, suffix: string] {
  if (remainingMinor < 0) return ["That puts you ", balance, "."];
  if (remainingMinor < billTotalMinor) return ["That leaves ", "too little for bills", "."];
  return ["It fits, with ", balance, " to spare."];
}

export function ResultHeadline(props: ResultHeadlineProps): ReactElement {
  const { remainingMinor, billTotalMinor, currency, variant } = props;
  const { formatBalance } = useMoneyFormat(currency);
  const [prefix, accent, suffix] = getSentence(props, formatBalance(remainingMinor));
  useAnnouncement(prefix + accent + suffix);

  return (
    <Headline variant={variant}>
      {prefix}
      <Accent color={remainingMinor < billTotalMinor ? "error" : "accent"}>{accent}</Accent>
      {suffix}
    </Headline>
  );
}
