import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Accent, Headline } from "@/components/Headline";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { useServices } from "@/context/ServicesContext";

function getSections(storeName: string): { title: string; text: string }[] {
  return [
    {
      title: "Paying",
      text: `You pay through ${storeName}, at the price shown before you confirm. If it isn’t your money or you’re under 18, ask a parent or guardian first. Tuckjar never sees payment details.`,
    },
    {
      title: "Renewing",
      text: "Plus renews by itself every month or every year, depending on your plan, and the same account is charged each time.",
    },
    {
      title: "Canceling",
      text: `Cancel any time under Subscriptions in ${storeName}, at least 24 hours before it renews. You keep Plus until the time you paid for is up. Deleting Tuckjar doesn’t cancel it.`,
    },
    {
      title: "Refunds",
      text: `Bought it by mistake? Ask ${storeName} for a refund. Its own terms also apply to your purchase.`,
    },
    {
      title: "When Plus ends",
      text: "Nothing is deleted. You can still see and remove your photos, and read your bills. Adding photos, new PDFs and the Plus tools lock until you come back.",
    },
    {
      title: "What Plus can’t do",
      text: "Tuckjar doesn’t hold money or pay bills. A forecast is an estimate from what you’ve entered, and isn’t financial advice.",
    },
  ];
}

export function PlusTermsScreen(): ReactElement {
  const { storeName } = useServices().billing;

  return (
    <Screen title="Plus terms" gap="xl">
      <Headline>
        The terms, in <Accent>plain words</Accent>.
      </Headline>
      {getSections(storeName).map(({ title, text }) => (
        <VStack key={title} gap="xs">
          <Headline variant="title">{title}</Headline>
          <AppText color="textSecondary">{text}</AppText>
        </VStack>
      ))}
    </Screen>
  );
}
