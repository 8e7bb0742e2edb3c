import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { DateChip } from "@/components/DateChip";
import { KeypadAmount } from "@/components/KeypadAmount";
import { NoteInput } from "@/components/NoteInput";
import { Notice } from "@/components/Notice";
import { HStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/context/TodayContext";
import { getLaterDate } from "@/domain/dates";
import { hasNonZeroDigit } from "@/domain/forms/keypadInput";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { ContributionForm } from "./useContributionForm";

function AmountMessage({ form }: { form: ContributionForm }): ReactElement | null {
  const { goal, draft, errors, isSubmitted } = form;
  const { status, savedMinor, remainingMinor } = form.resultingProgress;
  const { formatAmount } = useMoneyFormat(goal.currency);
  const hasAmount = hasNonZeroDigit(draft.amountText);

  if (errors.amount && (isSubmitted || hasAmount))
    return <Notice tone="error" message={errors.amount} />;
  if (savedMinor < 0) return null;

  const verb = draft.type === "deposit" ? "Makes" : "Leaves";
  const totalText = `${hasAmount ? verb : "You have"} ${formatAmount(savedMinor)}`;
  if (status === "reached")
    return <Notice tone="success" message={`${totalText}. That’s your goal!`} />;
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {totalText}, with {formatAmount(remainingMinor)} to go
    </AppText>
  );
}

export function ContributionFields({ form }: { form: ContributionForm }): ReactElement {
  const { goal, draft, updateDraft, errors } = form;
  const today = useToday();

  return (
    <>
      <KeypadAmount text={draft.amountText} currency={goal.currency}>
        <AmountMessage form={form} />
      </KeypadAmount>
      <NoteInput
        placeholder={draft.type === "deposit" ? "Where’s it from?" : "What’s it for?"}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <Notice tone="error" message={errors.note} />
      <HStack wrap justify="space-between" style={styles.dateLine}>
        <DateChip
          value={draft.date}
          maximumDate={getLaterDate(today, draft.date)}
          onChange={(date) => updateDraft({ date })}
        />
        <Notice tone="info" message="Your lists stay the same." />
      </HStack>
      <Notice tone="error" message={errors.date} />
    </>
  );
}

const styles = StyleSheet.create({ dateLine: { columnGap: SPACING.sm } });
