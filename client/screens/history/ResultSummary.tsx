import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Accent, Headline } from "@/components/Headline";
import { VStack } from "@/components/Stack";
import { formatCount } from "@/domain/format/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { HistorySearch } from "./useHistorySearch";

/** States the number of results and each of their totals that is not 0. */
export function ResultSummary({
  search: { results, totals, isFiltered },
  currency,
}: {
  search: HistorySearch;
  currency: string;
}): ReactElement | null {
  const { formatAmount } = useMoneyFormat(currency);
  const countText = isFiltered
    ? formatCount(results.length, "match", "matches")
    : formatCount(results.length, "entry", "entries");
  useAnnouncement(isFiltered ? countText : null);

  const [mainTotalText = "nothing spent", ...otherTotalTexts] = [
    { amountMinor: totals.spentMinor, label: "spent" },
    { amountMinor: totals.topUpMinor, label: "topped up" },
    { amountMinor: totals.transferredMinor, label: "moved" },
  ]
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ amountMinor, label }) => `${formatAmount(amountMinor)} ${label}`);

  if (results.length === 0) return null;
  return (
    <VStack gap="xs">
      <Headline variant="subheadline">
        {countText}, <Accent>{mainTotalText}</Accent>.
      </Headline>
      {otherTotalTexts.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {otherTotalTexts.join(" · ")}
        </AppText>
      )}
    </VStack>
  );
}
