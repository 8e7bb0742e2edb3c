import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/AppTextInput";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { KeypadAmount } from "@/components/KeypadAmount";
import { Notice } from "@/components/Notice";
import { HStack } from "@/components/Stack";
import { useDatePicker } from "@/components/useDatePicker";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/context/TodayContext";
import { getLaterDate } from "@/domain/dates";
import { formatRelativeDate } from "@/domain/format/dateFormat";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { ContributionForm } from "./useContributionForm";

function AmountMessage({ form }: { form: ContributionForm }): ReactElement | null {
  const { goal, draft, errors, isSubmitted } = form;
  const { status, savedMinor, remainingMinor } = form.resultingProgress;
  const { formatAmount } = useMoneyFormat(goal.currency);
  // "0" and "0." are steps toward a valid amount, so they are errors only after Save is pressed.
  const hasNonZeroDigit = /[1-9]/.test(draft.amountText);

  if (errors.amount && (isSubmitted || hasNonZeroDigit))
    return <Notice tone="error" message={errors.amount} />;
  if (savedMinor < 0) return null;

  const verb = draft.type === "deposit" ? "Makes" : "Leaves";
  const totalText = `${hasNonZeroDigit ? verb : "You have"} ${formatAmount(savedMinor)}`;
  if (status === "reached")
    return <Notice tone="success" message={`${totalText}. That’s your goal!`} />;
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {totalText}, with {formatAmount(remainingMinor)} to go
    </AppText>
  );
}

function DateChip({ form: { draft, updateDraft } }: { form: ContributionForm }): ReactElement {
  const today = useToday();
  const pickDate = useDatePicker();
  const label = formatRelativeDate(draft.date, today);

  async function handlePress(): Promise<void> {
    const date = await pickDate({
      title: "When was it?",
      value: draft.date,
      maximumDate: getLaterDate(today, draft.date),
    });
    if (date) updateDraft({ date });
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

export function ContributionFields({ form }: { form: ContributionForm }): ReactElement {
  const { goal, draft, updateDraft, errors } = form;

  return (
    <>
      <KeypadAmount text={draft.amountText} currency={goal.currency}>
        <AmountMessage form={form} />
      </KeypadAmount>
      <Card isPadded={false} style={styles.noteField}>
        <Icon name="edit-3" size={17} color="textSecondary" />
        <AppTextInput
          aria-label="Note"
          placeholder={draft.type === "deposit" ? "Where’s it from?" : "What’s it for?"}
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
        />
      </Card>
      <Notice tone="error" message={errors.note} />
      <HStack wrap justify="space-between" style={styles.dateLine}>
        <DateChip form={form} />
        <Notice tone="info" message="Your lists stay the same." />
      </HStack>
      <Notice tone="error" message={errors.date} />
    </>
  );
}

const styles = StyleSheet.create({
  noteField: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  dateLine: { columnGap: SPACING.sm },
});
