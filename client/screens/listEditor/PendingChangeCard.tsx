import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { useToday } from "@/context/TodayContext";
import { formatMediumDate } from "@/domain/format/dateFormat";
import { formatFrequency } from "@/domain/format/scheduleText";
import {
  cancelPendingChange,
  changesSettings,
  getPendingChange,
  type SettingsEdit,
} from "@/domain/listChanges";
import { getSplitAmounts } from "@/domain/parts";
import type { MoneyList } from "@/domain/schemas/list";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { useSaveList } from "../shared/useSaveList";

export function PendingChangeCard({
  list,
  edit,
}: {
  list: MoneyList;
  edit: SettingsEdit;
}): ReactElement | null {
  const today = useToday();
  const { formatAmount } = useMoneyFormat(list.currency);
  const { saveList } = useSaveList();
  const pendingChange = getPendingChange(list, today);

  if (!pendingChange) return null;
  const { settings, startDate } = pendingChange;
  const splitText = getSplitAmounts(settings)
    .map((amountMinor) => formatAmount(amountMinor))
    .join(" / ");

  return (
    <Card isTinted>
      <SectionLabel>Coming up · {formatMediumDate(startDate, today)}</SectionLabel>
      <AppText variant="title">
        {formatAmount(settings.allowanceMinor)} {formatFrequency(settings)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Split {splitText}.{" "}
        {settings.carryOver ? "Leftovers are kept." : "It starts fresh each time."}
      </AppText>
      {changesSettings(list, edit, today) && (
        <Notice tone="warning" message="Saving what you changed below cancels this." />
      )}
      <ChipGroup>
        <Chip
          icon="x"
          label="Cancel this change"
          onPress={() => saveList(cancelPendingChange(list, today))}
        />
      </ChipGroup>
    </Card>
  );
}
