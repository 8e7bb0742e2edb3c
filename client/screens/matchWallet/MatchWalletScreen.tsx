import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Accent, Headline } from "@/components/Headline";
import { Keypad } from "@/components/Keypad";
import { KeypadAmount } from "@/components/KeypadAmount";
import { MascotRemark } from "@/components/MascotRemark";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import type { MoneyList } from "@/domain/schemas/list";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useMoneyFormat, type MoneyFormat } from "@/hooks/useMoneyFormat";
import type { RootStackScreenProps } from "@/navigation/routes";

import { useWalletForm, type WalletForm } from "./useWalletForm";
import { ActiveListGate } from "../shared/ActiveListGate";

function describeDifference(
  { amountText, remainingMinor, adjustment }: WalletForm,
  { formatAmount, formatBalance }: MoneyFormat,
): string {
  const listBalance = `Your list says ${formatBalance(remainingMinor)}`;
  if (amountText === "") return listBalance;
  if (!adjustment) return `${listBalance} too`;
  return `${listBalance}, so this ${adjustment.type === "topup" ? "adds" : "takes off"} ${formatAmount(adjustment.amountMinor)}`;
}

function MatchWallet({ list }: { list: MoneyList }): ReactElement {
  const form = useWalletForm(list);
  const isShortWindow = useIsShortWindow();
  const moneyFormat = useMoneyFormat(list.currency);

  return (
    <Screen
      title="Match my wallet"
      kind="editor"
      footer={
        <>
          <Keypad currency={list.currency} onChangeText={form.setAmountText} />
          <Button
            label="Match it"
            disabled={form.errorMessage !== null}
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Headline variant={isShortWindow ? "title" : "headline"}>
        How much do you <Accent>really</Accent> have?
      </Headline>
      <KeypadAmount text={form.amountText} currency={list.currency}>
        {form.amountText !== "" && form.errorMessage ? (
          <Notice tone="error" message={form.errorMessage} />
        ) : (
          <AppText variant="caption" color="textSecondary" align="center">
            {describeDifference(form, moneyFormat)}
          </AppText>
        )}
      </KeypadAmount>
      <MascotRemark>
        Started midweek, or missed a few things? I’ll note the difference. It won’t count as
        spending.
      </MascotRemark>
    </Screen>
  );
}

export function MatchWalletScreen({ route }: RootStackScreenProps<"MatchWallet">): ReactElement {
  return (
    <ActiveListGate listId={route.params.listId}>
      {(list) => <MatchWallet list={list} />}
    </ActiveListGate>
  );
}
