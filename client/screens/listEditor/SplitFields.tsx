import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AmountInput } from "@/components/AmountInput";
import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/AppTextInput";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SplitBar } from "@/components/SplitBar";
import { HStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useTheme } from "@/context/ThemeContext";
import { changeSplitMode, type SplitDraft } from "@/domain/forms/splitDraft";
import { PART_LABELS } from "@/domain/parts";
import { PARTS } from "@/domain/schemas/entry";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { ListForm } from "./useListForm";

const MODE_OPTIONS = [
  { value: "amount", label: "Amount" },
  { value: "percent", label: "Percent" },
] as const;

/** The longest formatted amount that fits a third of the card. */
const MAX_SIDE_BY_SIDE_LENGTH = 7;

function PartField({ form, partIndex }: { form: ListForm; partIndex: number }): ReactElement {
  const { draft, updateDraft, split } = form;
  const { formatAmount } = useMoneyFormat(draft.currency);
  const label = PART_LABELS[PARTS[partIndex]];
  const inputProps = {
    variant: "title",
    value: split.texts[partIndex],
    onChangeText: (newText: string) =>
      updateDraft({
        split: {
          ...draft.split,
          texts: split.texts.map((text, index) => (index === partIndex ? newText : text)),
        },
      }),
  } as const;

  return (
    <>
      <AppText variant="caption" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      {draft.split.mode === "amount" ? (
        <HStack>
          <AmountInput aria-label={`${label} amount`} currency={draft.currency} {...inputProps} />
        </HStack>
      ) : (
        <>
          <HStack>
            <AppTextInput
              aria-label={`${label} percent`}
              inputMode="numeric"
              selectTextOnFocus
              {...inputProps}
            />
            <AppText color="textSecondary" aria-hidden style={styles.unit}>
              %
            </AppText>
          </HStack>
          <AppText variant="caption" color="textSecondary" style={styles.amount}>
            {formatAmount(split.amounts[partIndex])}
          </AppText>
        </>
      )}
    </>
  );
}

export function SplitFields({ form }: { form: ListForm }): ReactElement {
  const theme = useTheme();
  const locale = useLocale();
  const { draft, updateDraft, edit, split, errors } = form;
  const { formatAmount } = useMoneyFormat(draft.currency);
  const { allowanceMinor } = edit.settings;
  const isStacked = useIsCompact() || formatAmount(allowanceMinor).length > MAX_SIDE_BY_SIDE_LENGTH;

  function selectMode(mode: SplitDraft["mode"]): void {
    const context = { allowanceMinor, currency: draft.currency, locale };
    updateDraft({ split: changeSplitMode(draft.split, mode, context) });
  }

  return (
    <>
      <HStack wrap gap="sm" justify="space-between">
        <SectionLabel>Split it</SectionLabel>
        <View style={styles.modeControl}>
          <SegmentedControl
            accessibilityLabel="Split by"
            options={MODE_OPTIONS}
            value={draft.split.mode}
            onChange={selectMode}
          />
        </View>
      </HStack>
      <Card style={errors.split !== null && { borderColor: theme.error }}>
        <SplitBar values={split.amounts} />
        <View style={[styles.parts, !isStacked && styles.sideBySide]}>
          {PARTS.map((part, partIndex) => (
            <View
              key={part}
              style={[
                styles.part,
                !isStacked && styles.equalWidth,
                { backgroundColor: theme.background },
              ]}
            >
              <PartField form={form} partIndex={partIndex} />
            </View>
          ))}
        </View>
        {!errors.split && allowanceMinor > 0 && (
          <Notice tone="success" message={`That adds up to ${formatAmount(allowanceMinor)}.`} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  modeControl: { minWidth: 170, maxWidth: "100%" },
  parts: { gap: SPACING.sm },
  sideBySide: { flexDirection: "row" },
  part: { paddingTop: SPACING.sm, paddingLeft: SPACING.sm, borderRadius: RADIUS.cover },
  equalWidth: { flex: 1 },
  unit: { marginRight: SPACING.sm },
  amount: { marginBottom: SPACING.sm },
});
