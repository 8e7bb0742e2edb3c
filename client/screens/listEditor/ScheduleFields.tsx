import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { TextField } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Select, type SelectProps } from "@/components/Select";
import { VStack } from "@/components/Stack";
import { WeekdayPicker } from "@/components/WeekdayPicker";
import { useToday } from "@/context/TodayContext";
import { describeFirstPeriods, formatMonthDay } from "@/domain/format/scheduleText";
import { MAX_RESET_MONTH_DAY } from "@/domain/limits";
import { usesResetWeekday } from "@/domain/schedule";
import type { Interval } from "@/domain/schemas/list";

import type { ListForm } from "./useListForm";

const INTERVAL_GROUPS = [
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
  { value: "other", label: "Other" },
] as const;

const OTHER_INTERVALS: { value: Interval; label: string }[] = [
  { value: "daily", label: "Every day" },
  { value: "fortnightly", label: "Every two weeks" },
  { value: "yearly", label: "Every year" },
  { value: "custom", label: "Every few days" },
];

const MONTH_DAY_OPTIONS = Array.from({ length: MAX_RESET_MONTH_DAY }, (_, index) => ({
  value: index + 1,
  label: `The ${formatMonthDay(index + 1)}`,
}));

function isOtherInterval(interval: Interval): boolean {
  return OTHER_INTERVALS.some(({ value }) => value === interval);
}

function SelectRow<T extends string | number>(
  props: Omit<SelectProps<T>, "renderTrigger">,
): ReactElement {
  const selectedOption = props.options.find(({ value }) => value === props.value);

  return (
    <Select
      {...props}
      renderTrigger={(openPicker) => (
        <Row label={props.title} value={selectedOption?.label} onPress={openPicker} />
      )}
    />
  );
}

function IntervalRows({ form }: { form: ListForm }): ReactElement {
  const { draft, updateDraft, errors } = form;

  return (
    <RowGroup>
      {isOtherInterval(draft.interval) && (
        <SelectRow
          title="How often"
          options={OTHER_INTERVALS}
          value={draft.interval}
          onChange={(interval) => updateDraft({ interval })}
        />
      )}
      {draft.interval === "monthly" && (
        <SelectRow
          title="New allowance on"
          options={MONTH_DAY_OPTIONS}
          value={draft.resetMonthDay}
          onChange={(resetMonthDay) => updateDraft({ resetMonthDay })}
        />
      )}
      {draft.interval === "custom" && (
        <TextField
          label="Days between allowances"
          variant="bodyStrong"
          inputMode="numeric"
          selectTextOnFocus
          value={draft.customDaysText}
          onChangeText={(customDaysText) => updateDraft({ customDaysText })}
          errorMessage={errors.customDays}
        />
      )}
    </RowGroup>
  );
}

function NewListHints({ form: { edit, errors } }: { form: ListForm }): ReactElement {
  const today = useToday();

  return (
    <>
      {!errors.allowance && edit.settings.allowanceMinor === 0 && (
        <Notice
          tone="info"
          message="With no allowance, you add money with top-ups. For a trip, pick Other, then Every few days, and type how long it lasts."
        />
      )}
      {!errors.customDays && (
        <AppText variant="caption" color="textSecondary">
          {describeFirstPeriods(edit.settings, edit.startDate, today)}
        </AppText>
      )}
    </>
  );
}

export function ScheduleFields({ form }: { form: ListForm }): ReactElement {
  const { draft, updateDraft, savedList } = form;
  const selectedGroup = isOtherInterval(draft.interval) ? "other" : draft.interval;

  function selectGroup(group: Interval | "other"): void {
    if (group === selectedGroup) return;
    updateDraft({ interval: group === "other" ? "fortnightly" : group });
  }

  return (
    <VStack gap="md">
      <SegmentedControl<Interval | "other">
        accessibilityLabel="Interval"
        options={INTERVAL_GROUPS}
        value={selectedGroup}
        onChange={selectGroup}
      />
      {draft.interval !== "weekly" && <IntervalRows form={form} />}
      {usesResetWeekday(draft) && (
        <VStack gap="xs">
          <SectionLabel>
            {draft.interval === "weekly" ? "New allowance every" : "New allowance every other"}
          </SectionLabel>
          <WeekdayPicker
            role="radio"
            selectedWeekdays={[draft.resetWeekday]}
            onPress={(resetWeekday) => updateDraft({ resetWeekday })}
          />
        </VStack>
      )}
      {!savedList && <NewListHints form={form} />}
    </VStack>
  );
}
