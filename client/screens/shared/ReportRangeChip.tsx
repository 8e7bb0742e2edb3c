import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { useDateRangePicker } from "@/components/useDateRangePicker";
import { useOptionPicker } from "@/components/useOptionPicker";
import { formatDateRange } from "@/domain/format/dateFormat";
import {
  getPresetLabel,
  getRecordedRange,
  RANGE_PRESETS,
  resolveRange,
  type RangePreset,
} from "@/domain/reports/reportRange";

import type { ReportState } from "./useSpendingReport";

export function ReportRangeChip({
  report,
  context,
  rangeSelection,
  selectRange,
}: ReportState): ReactElement {
  const pickOption = useOptionPicker();
  const pickDateRange = useDateRangePicker();
  const isPreset = typeof rangeSelection === "string";
  const label = isPreset
    ? getPresetLabel(rangeSelection, context)
    : formatDateRange(report.range, context.today);

  async function handlePress(): Promise<void> {
    const presetOptions = RANGE_PRESETS.map((preset) => ({
      value: preset,
      label: getPresetLabel(preset, context),
      description: formatDateRange(resolveRange(preset, context), context.today),
    }));
    const choice = await pickOption<RangePreset | "custom">({
      title: "Which dates?",
      options: [...presetOptions, { value: "custom", label: "Pick dates" }],
      value: isPreset ? rangeSelection : "custom",
    });
    const { startDate: minimumDate, endDate: maximumDate } = getRecordedRange(context);
    const selection =
      choice === "custom"
        ? await pickDateRange({
            title: "Pick dates",
            value: report.range,
            minimumDate,
            maximumDate,
          })
        : choice;
    if (selection) selectRange(selection);
  }

  return (
    <Chip label={label} accessibilityLabel={`Dates, ${label}`} hasMenu onPress={handlePress} />
  );
}
