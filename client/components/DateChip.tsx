import type { ReactElement } from "react";

import { useToday } from "@/context/TodayContext";
import type { IsoDate } from "@/domain/dates";
import { formatRelativeDate } from "@/domain/format/dateFormat";

import { Chip } from "./Chip";
import { useDatePicker } from "./useDatePicker";

interface DateChipProps {
  value: IsoDate;
  maximumDate: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Shows the date of an entry or a contribution, and opens the date picker. */
export function DateChip({ value, maximumDate, onChange }: DateChipProps): ReactElement {
  const pickDate = useDatePicker();
  const label = formatRelativeDate(value, useToday());

  async function handlePress(): Promise<void> {
    const date = await pickDate({ title: "When was it?", value, maximumDate });
    if (date) onChange(date);
  }

  return (
    <Chip
      icon="calendar"
      label={label}
      accessibilityLabel={`Date, ${label}`}
      onPress={handlePress}
    />
  );
}
