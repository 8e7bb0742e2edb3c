import { useNavigation } from "@react-navigation/native";

import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { getSummaryText } from "@/domain/format/summaryText";
import type { ListSummary } from "@/domain/ledger";
import type { MoneyList } from "@/domain/schemas/list";

interface ListCardModel {
  detailLines: string[];
  accessibilityLabel: string;
  openDetail: () => void;
  openEntryEditor: () => void;
}

export function useListCard(list: MoneyList, summary: ListSummary): ListCardModel {
  const navigation = useNavigation();
  const { balance, timeLeft, dailyAmount } = getSummaryText(
    summary,
    list.currency,
    useToday(),
    useLocale(),
  );

  return {
    detailLines: [timeLeft, dailyAmount].filter((line) => line !== null),
    accessibilityLabel: [list.name, balance, timeLeft, dailyAmount].filter(Boolean).join(", "),
    openDetail: () => navigation.navigate("ListDetail", { listId: list.id }),
    openEntryEditor: () => navigation.navigate("EntryEditor", { listId: list.id }),
  };
}
