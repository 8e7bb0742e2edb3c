import type { ReactElement, ReactNode } from "react";

import { StepButtons, type StepButtonsProps } from "@/components/charts/StepButtons";
import { Accent, Headline } from "@/components/Headline";
import { HStack } from "@/components/Stack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface SpendingHeaderProps extends StepButtonsProps {
  spentMinor: number;
  currency: string;
  /** "January" or "2027". */
  rangeName: string;
  listChip: ReactNode;
}

/** The total of a month or a year, above the controls that choose the list and the range. */
export function SpendingHeader({
  spentMinor,
  currency,
  rangeName,
  listChip,
  ...stepProps
}: SpendingHeaderProps): ReactElement {
  const { formatAmount } = useMoneyFormat(currency);
  useAnnouncement(rangeName);

  return (
    <>
      <Headline>
        <Accent>{spentMinor > 0 ? formatAmount(spentMinor) : "Nothing"}</Accent> spent in{" "}
        {rangeName}.
      </Headline>
      <HStack gap="sm" justify="space-between">
        {listChip}
        <StepButtons {...stepProps} />
      </HStack>
    </>
  );
}
