import { useOverlay } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { toIsoDate, toLocalNoon, type IsoDate } from "@/domain/dates";
import { MIN_START_DATE } from "@/domain/limits";

interface DateRequest {
  title: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

/** Returns a function that shows the platform's date picker and resolves with the date, or null. */
export function useDatePicker(): (request: DateRequest) => Promise<IsoDate | null> {
  const { openOverlay } = useOverlay();
  const { DateTimePicker } = useServices();

  return async ({ title, value, minimumDate = MIN_START_DATE, maximumDate }) => {
    const selectedDate = await openOverlay<Date>((closeOverlay) => (
      <DateTimePicker
        title={title}
        mode="date"
        value={toLocalNoon(value)}
        minimumDate={toLocalNoon(minimumDate)}
        maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
        onClose={closeOverlay}
      />
    ));
    return selectedDate && toIsoDate(selectedDate);
  };
}
