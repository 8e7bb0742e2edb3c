import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { Keypad } from "@/components/Keypad";
import { KeypadAmount } from "@/components/KeypadAmount";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import type { MoneyList } from "@/domain/schemas/list";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import type { RootStackScreenProps } from "@/navigation/routes";

import { DailyAmountCard } from "./DailyAmountCard";
import { PurchaseNotices } from "./PurchaseNotices";
import { ResultHeadline } from "./ResultHeadline";
import { usePurchaseCheck } from "./usePurchaseCheck";
import { ActiveListGate } from "../shared/ActiveListGate";

function CheckPurchase({ list }: { list: MoneyList }): ReactElement {
  const navigation = useNavigation();
  const check = usePurchaseCheck(list);
  const { amountText, setAmountText, amountMinor, errorMessage, summary, summaryAfter } = check;
  const isShortWindow = useIsShortWindow();
  const headlineVariant = isShortWindow ? "title" : "headline";

  function recordPurchase(): void {
    navigation.dispatch(
      StackActions.replace("EntryEditor", { listId: list.id, preset: { amountMinor } }),
    );
  }

  // In a short window these follow the card, which must stay in view while typing.
  const notices = <PurchaseNotices check={check} currency={list.currency} />;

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
          billTotalMinor={check.billTotalMinor}
          remainingMinor={summaryAfter.remainingMinor}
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
        dailyAmountAfterMinor={summaryAfter.dailyAmountMinor}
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
