import { useNavigation } from "@react-navigation/native";

import { useConfirm } from "@/components/ConfirmDialog";
import type { TryIt } from "@/content/schema";
import { useActiveLists } from "@/hooks/useLists";

import { useTargetListPicker } from "../shared/useListPicker";

type ListAction = Exclude<TryIt["action"], "createGoal">;

/** Returns a function that opens the screen of a "Try it" action, asking for a list if needed. */
export function useTryIt(): (action: TryIt["action"]) => Promise<void> {
  const navigation = useNavigation();
  const lists = useActiveLists();
  const pickTargetList = useTargetListPicker();
  const requestConfirmation = useConfirm();

  function openListAction(action: ListAction, listId: string): void {
    const openers: Record<ListAction, () => void> = {
      addPurchase: () => navigation.navigate("EntryEditor", { listId }),
      addTopUp: () => navigation.navigate("EntryEditor", { listId, preset: { type: "topup" } }),
      addNote: () => navigation.navigate("EntryEditor", { listId, preset: { type: "note" } }),
      checkPurchase: () => navigation.navigate("CheckPurchase", { listId }),
      openJars: () => navigation.navigate("Jars", { listId }),
      openHistory: () => navigation.navigate("History", { listId }),
      openInsights: () =>
        navigation.navigate("Tabs", { screen: "Insights", params: { listId } }, { pop: true }),
      openCalendar: () =>
        navigation.navigate("Tabs", { screen: "Calendar", params: { listId } }, { pop: true }),
      editList: () => navigation.navigate("ListEditor", { listId }),
      matchWallet: () => navigation.navigate("MatchWallet", { listId }),
    };
    openers[action]();
  }

  async function offerNewList(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "This one needs a list.",
      message: "A list tracks your allowance. Make one, and you’ll come right back here.",
      confirmLabel: "Create a list",
      cancelLabel: "Not now",
    });
    if (isConfirmed) navigation.navigate("ListEditor");
  }

  return async (action) => {
    if (action === "createGoal") {
      navigation.navigate("GoalEditor");
    } else if (lists.length === 0) {
      await offerNewList();
    } else {
      const listId = await pickTargetList(lists);
      if (listId !== null) openListAction(action, listId);
    }
  };
}
