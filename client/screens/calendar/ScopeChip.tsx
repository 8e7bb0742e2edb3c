import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { IconBadge } from "@/components/Icon";
import { useOptionPicker } from "@/components/useOptionPicker";
import { useTheme } from "@/context/ThemeContext";
import { getSharedCurrencies } from "@/domain/reports/calendar";
import type { MoneyList } from "@/domain/schemas/list";

import { toListOption } from "../shared/useListPicker";

interface ScopeChipProps {
  lists: readonly MoneyList[];
  displayedLists: readonly MoneyList[];
  onChange: (scope: { listId?: string; currency: string | undefined }) => void;
}

/** Chooses one list, or all lists of one currency. */
export function ScopeChip({ lists, displayedLists, onChange }: ScopeChipProps): ReactElement {
  const theme = useTheme();
  const pickOption = useOptionPicker();
  const [firstList] = displayedLists;
  const isCombined = displayedLists.length > 1;
  const getCombinedLabel = (currency: string): string =>
    lists.every((list) => list.currency === currency) ? "All lists" : `All ${currency} lists`;
  const label = isCombined ? getCombinedLabel(firstList.currency) : firstList.name;

  async function handlePress(): Promise<void> {
    const currencies = getSharedCurrencies(lists);
    const currencyOptions = currencies.map((currency) => ({
      value: currency,
      label: getCombinedLabel(currency),
      leading: <IconBadge name="layers" color={theme.accent} />,
    }));
    const choice = await pickOption({
      title: "Which list?",
      options: [...currencyOptions, ...lists.map(toListOption)],
      value: isCombined ? firstList.currency : firstList.id,
    });
    if (choice === null) return;
    onChange(
      currencies.includes(choice) ? { currency: choice } : { listId: choice, currency: undefined },
    );
  }

  return <Chip label={label} accessibilityLabel={`List, ${label}`} hasMenu onPress={handlePress} />;
}
