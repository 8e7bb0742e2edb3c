import { useState, type ReactElement } from "react";

import { useOverlay } from "@/context/OverlayContext";
import { useToday } from "@/context/TodayContext";
import { countDays, getLaterDate, type DateRange, type IsoDate } from "@/domain/dates";
import { formatMediumDate } from "@/domain/format/dateFormat";
import { formatCount } from "@/domain/format/text";

import { Button } from "./Button";
import { RowGroup } from "./Card";
import { Notice } from "./Notice";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { useDatePicker } from "./useDatePicker";

interface DateRangeRequest {
  title: string;
  /** Must lie within `minimumDate` and `maximumDate`. */
  value: DateRange;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

function DateRangeSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DateRangeRequest & { onClose: (range: DateRange | null) => void }): ReactElement {
  const today = useToday();
  const pickDate = useDatePicker();
  const [range, setRange] = useState(value);
  const { startDate, endDate } = range;

  async function pickStartDate(): Promise<void> {
    const date = await pickDate({ title: "From", value: startDate, minimumDate, maximumDate });
    if (date) setRange({ startDate: date, endDate: getLaterDate(date, endDate) });
  }

  async function pickEndDate(): Promise<void> {
    const date = await pickDate({
      title: "To",
      value: endDate,
      minimumDate: startDate,
      maximumDate,
    });
    if (date) setRange({ startDate, endDate: date });
  }

  return (
    <Sheet
      title={title}
      onDismiss={() => onClose(null)}
      footer={<Button label="Use these dates" onPress={() => onClose(range)} />}
    >
      <RowGroup>
        <Row label="From" value={formatMediumDate(startDate, today)} onPress={pickStartDate} />
        <Row label="To" value={formatMediumDate(endDate, today)} onPress={pickEndDate} />
      </RowGroup>
      <Notice tone="info" message={`That’s ${formatCount(countDays(range), "day")}.`} />
    </Sheet>
  );
}

/**
 * Returns a function that asks for a date range and resolves with it, or null. The range is never
 * reversed: the end date's minimum is the start date, and a later start date moves the end date.
 */
export function useDateRangePicker(): (request: DateRangeRequest) => Promise<DateRange | null> {
  const { openOverlay } = useOverlay();
  return (request) =>
    openOverlay<DateRange>((closeOverlay) => (
      <DateRangeSheet {...request} onClose={closeOverlay} />
    ));
}
