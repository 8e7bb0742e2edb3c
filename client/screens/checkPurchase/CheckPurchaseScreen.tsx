import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { Keypad } from "@/components/Keypad";
import { KeypadAmount } from "@/components/KeypadAmount";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useLocale } from "@/context/DeviceSettingsContext";
import { sumOccurrences } from "@/domain/bills";
import { validateAmount } from "@/domain/forms/amountValidation";
import { checkPurchase } from "@/domain/ledger";
import { getNextResetDate, getSettingsRange } from "@/domain/periods";
import type { MoneyList } from "@/domain/schemas/list";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useListSummary } from "@/hooks/useListSummary";
import type { RootStackScreenProps } from "@/navigation/routes";

import { DailyAmountCard } from "./DailyAmountCard";
import { DueBillsNotice } from "./DueBillsNotice";
import { ResultHeadline } from "./ResultHeadline";
import { useDueBills } from "./useDueBills";
import { ActiveListGate } from "../shared/ActiveListGate";

function CheckPurchase({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const summary = useListSummary(list);
  const dueBills = useDueBills(summary);
  const isShortWindow = useIsShortWindow();
  const headlineVariant = isShortWindow ? "title" : "headline";
  const [amountText, setAmountText] = useState("");
  const { amountMinor, errorMessage } = validateAmount(
    amountText || "0",
    list.currency,
    useLocale(),
    { allowZero: true },
  );
  const result = checkPurchase(summary, amountMinor);
  const nextSettings = getSettingsRange(list, getNextResetDate(summary)).settings;
  const reducesNextAllowance = nextSettings.carryOver && nextSettings.allowanceMinor > 0;

  function recordPurchase(): void {
    navigation.dispatch(
      StackActions.replace("EntryEditor", { listId: list.id, preset: { amountMinor } }),
    );
  }

  // In a short window these follow the card, which must stay in view while typing.
  const notices = (
    <>
      {amountMinor > 0 && result.remainingMinor < 0 && (
        <Notice
          tone="warning"
          message={`That’s more than you have left.${reducesNextAllowance ? " The rest would come out of your next allowance." : ""}`}
        />
      )}
      <DueBillsNotice
        occurrences={dueBills}
        summary={{ ...summary, ...result }}
        currency={list.currency}
      />
    </>
  );

  return (
    <Screen
      title="Check a purchase"
      kind="editor"
      gap="sm"
      footer={
        <>
          <Keypad currency={list.currency} onChangeText={setAmountText} />
          <Button
            label="Record as purchase"
            disabled={amountMinor === 0}
            onPress={recordPurchase}
          />
        </>
      }
    >
      {amountMinor > 0 ? (
        <ResultHeadline
          billTotalMinor={sumOccurrences(dueBills)}
          remainingMinor={result.remainingMinor}
          currency={list.currency}
          variant={headlineVariant}
        />
      ) : (
        <Headline variant={headlineVariant}>
          How much <Accent>is it</Accent>?
        </Headline>
      )}
      <KeypadAmount text={amountText} currency={list.currency}>
        <Notice tone="error" message={errorMessage} />
        {!isShortWindow && notices}
      </KeypadAmount>
      <DailyAmountCard
        list={list}
        summary={summary}
        dailyAmountAfterMinor={result.dailyAmountMinor}
      />
      {isShortWindow && notices}
    </Screen>
  );
}

export function CheckPurchaseScreen({
  route,
}: RootStackScreenProps<"CheckPurchase">): ReactElement {
  return (
    <ActiveListGate listId={route.params.listId}>
      {(list) => <CheckPurchase list={list} />}
    </ActiveListGate>
  );
}
