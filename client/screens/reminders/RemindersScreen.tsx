import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ToggleRow } from "@/components/ToggleRow";
import { WeekdayPicker } from "@/components/WeekdayPicker";
import { useLocale } from "@/context/DeviceSettingsContext";
import { formatReminderDays, formatTime } from "@/domain/reminders";

import { PermissionCard } from "./PermissionCard";
import { ReminderPreview } from "./ReminderPreview";
import { ReminderTimeRow } from "./ReminderTimeRow";
import { useReminderSettings } from "./useReminderSettings";

export function RemindersScreen(): ReactElement {
  const { firstWeekday, uses24HourClock } = useLocale();
  const { time, days, ...reminders } = useReminderSettings();
  const isEnabled = time !== null;

  return (
    <Screen title="Reminders">
      {isEnabled ? (
        <Headline>
          A nudge at <Accent>{formatTime(time, uses24HourClock)}</Accent>.
        </Headline>
      ) : (
        <Headline>
          Want a <Accent>little nudge</Accent>?
        </Headline>
      )}
      <RowGroup>
        <ToggleRow
          icon="bell"
          label="Remind me"
          value={isEnabled}
          disabled={reminders.isEnabling}
          onChange={reminders.setEnabled}
        />
        {isEnabled && <ReminderTimeRow time={time} onChange={reminders.setTime} />}
      </RowGroup>
      {reminders.isPermissionDenied && <PermissionCard />}
      {isEnabled && (
        <Section title={formatReminderDays(days, firstWeekday)}>
          <WeekdayPicker role="checkbox" selectedWeekdays={days} onPress={reminders.toggleDay} />
          {reminders.isDayRequired && (
            <Notice tone="warning" message="Keep at least one day, or turn reminders off." />
          )}
        </Section>
      )}
      <ReminderPreview />
    </Screen>
  );
}
