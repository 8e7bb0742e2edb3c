import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { useDateRangePicker } from "@/components/useDateRangePicker";
import { useOptionPicker } from "@/components/useOptionPicker";
import { useToday } from "@/context/TodayContext";
import {
  addDays,
  addMonths,
  getLaterDate,
  getMonth,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from "@/domain/dates";
import { formatDateRange } from "@/domain/format/dateFormat";

import type { HistorySearch } from "./useHistorySearch";

const CUSTOM_LABEL = "Pick dates";

function listRangePresets(today: IsoDate): { label: string; range?: DateRange }[] {
  const month = getMonth(today);
  return [
    { label: "Any time" },
    { label: "Last 7 days", range: { startDate: addDays(today, -6), endDate: today } },
    { label: "This month", range: { ...getMonthRange(month), endDate: today } },
    { label: "Last month", range: getMonthRange(addMonths(month, -1)) },
  ];
}

export function DateFilter({ search }: { search: HistorySearch }): ReactElement {
  const today = useToday();
  const pickOption = useOptionPicker();
  const pickDateRange = useDateRangePicker();
  const { range } = search.filters;
  const rangeText = range && formatDateRange(range, today);

  async function pickCustomRange(): Promise<void> {
    const customRange = await pickDateRange({
      title: "Which days?",
      value: range ?? { startDate: addDays(today, -6), endDate: today },
      maximumDate: getLaterDate(today, search.entries.at(-1)?.date ?? today),
    });
    if (customRange) search.updateFilters({ range: customRange });
  }

  async function handlePress(): Promise<void> {
    const presets = listRangePresets(today).map((preset) => ({
      ...preset,
      description: preset.range && formatDateRange(preset.range, today),
    }));
    const selectedLabel = await pickOption({
      title: "When?",
      options: [
        ...presets.map(({ label, description }) => ({ value: label, label, description })),
        { value: CUSTOM_LABEL, label: CUSTOM_LABEL },
      ],
      value: presets.find(({ description }) => description === rangeText)?.label ?? CUSTOM_LABEL,
    });
    const selectedPreset = presets.find(({ label }) => label === selectedLabel);
    if (selectedPreset) search.updateFilters({ range: selectedPreset.range });
    if (selectedLabel === CUSTOM_LABEL) await pickCustomRange();
  }

  return (
    <Chip
      label={rangeText ?? "Dates"}
      accessibilityLabel={`Dates, ${rangeText ?? "any"}`}
      isSelected={range !== undefined}
      hasMenu
      onPress={handlePress}
    />
  );
}
