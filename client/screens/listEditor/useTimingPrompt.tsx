import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { RadioList, type Option } from "@/components/RadioList";
import { Sheet } from "@/components/Sheet";
import { useOverlay } from "@/context/OverlayContext";
import { useToday } from "@/context/TodayContext";
import { formatLongDate, formatShortDate } from "@/domain/format/dateFormat";
import { getPeriodLabels } from "@/domain/format/scheduleText";
import { getListSummary } from "@/domain/ledger";
import {
  applySettingsEdit,
  getPendingChange,
  getTimingChoice,
  type ChangeTiming,
  type SettingsEdit,
  type TimingChoice,
} from "@/domain/listChanges";
import { isSameInterval } from "@/domain/listSettings";
import { getSettingsRange } from "@/domain/periods";
import type { MoneyList } from "@/domain/schemas/list";
import { useListEntries } from "@/hooks/useListEntries";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

interface TimingSheetProps {
  list: MoneyList;
  edit: SettingsEdit;
  choice: TimingChoice;
  onClose: (timing: ChangeTiming | null) => void;
}

function TimingSheet({ list, edit, choice, onClose }: TimingSheetProps): ReactElement {
  const today = useToday();
  const entries = useListEntries(list.id);
  const { formatBalance } = useMoneyFormat(list.currency);
  const [timing, setTiming] = useState(choice.defaultOption);
  const { settings } = getSettingsRange(list, today);
  const keepsInterval = isSameInterval(settings, edit.settings);

  function toOption(value: ChangeTiming): Option<ChangeTiming> {
    const editedList = applySettingsEdit(list, edit, value, today);
    const formatBalanceOn = (date: string): string =>
      formatBalance(getListSummary(editedList, entries, date).remainingMinor);
    if (value === "now") {
      return {
        value,
        label: `From ${getPeriodLabels(settings.interval).current}`,
        description: `${formatBalanceOn(today)} today`,
      };
    }
    return {
      value,
      label: keepsInterval ? "From the next allowance" : formatLongDate(value, today),
      description: `${formatBalanceOn(today)} today, ${formatBalanceOn(value)} on ${formatShortDate(value, today)}`,
    };
  }

  return (
    <Sheet
      title="When does it start?"
      onDismiss={() => onClose(null)}
      footer={<Button label="Save change" onPress={() => onClose(timing)} />}
    >
      <AppText color="textSecondary">
        {keepsInterval
          ? "Earlier allowances stay as they were."
          : "Pick the day your first new allowance arrives."}{" "}
        Here’s what you’d have:
      </AppText>
      <RadioList
        accessibilityLabel="Start of the change"
        options={choice.options.map(toOption)}
        value={timing}
        onChange={setTiming}
      />
      {getPendingChange(list, today) && (
        <Notice tone="warning" message="This replaces the change that was coming up." />
      )}
      <Notice
        tone="info"
        message="Was an earlier allowance wrong too? Save this, then use Match my wallet."
      />
    </Sheet>
  );
}

/** Returns a function that resolves with when an edit takes effect, or with null if the user cancels. */
export function useTimingPrompt(): (
  list: MoneyList,
  edit: SettingsEdit,
) => Promise<ChangeTiming | null> {
  const today = useToday();
  const { openOverlay } = useOverlay();

  return async (list, edit) => {
    const choice = getTimingChoice(list, edit, today);
    if (!choice) return "now";
    return openOverlay<ChangeTiming>((closeOverlay) => (
      <TimingSheet list={list} edit={edit} choice={choice} onClose={closeOverlay} />
    ));
  };
}
