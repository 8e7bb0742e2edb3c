import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useOverlay } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { formatTime, toIsoTime, toReferenceDate } from "@/domain/reminders";

interface ReminderTimeRowProps {
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { openOverlay } = useOverlay();
  const { uses24HourClock } = useLocale();

  async function pickTime(): Promise<void> {
    const selectedDate = await openOverlay<Date>((closeOverlay) => (
      <DateTimePicker
        title="Remind me at"
        mode="time"
        value={toReferenceDate(time)}
        onClose={closeOverlay}
      />
    ));
    if (selectedDate) onChange(toIsoTime(selectedDate));
  }

  return (
    <Row icon="clock" label="Time" value={formatTime(time, uses24HourClock)} onPress={pickTime} />
  );
}
