import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { useOptionPicker } from "@/components/useOptionPicker";
import type { MoneyList } from "@/domain/schemas/list";
import { useChangeSettings } from "@/hooks/useSettings";
import { toListOption } from "@/screens/shared/useListPicker";

export function FirstListRow({ lists }: { lists: readonly MoneyList[] }): ReactElement {
  const pickOption = useOptionPicker();
  const changeSettings = useChangeSettings();

  async function pickFirstList(): Promise<void> {
    const pinnedListId = await pickOption({
      title: "First on Home",
      options: lists.map(toListOption),
      value: lists[0].id,
    });
    if (pinnedListId) await changeSettings({ pinnedListId });
  }

  return <Row icon="home" label="First on Home" value={lists[0].name} onPress={pickFirstList} />;
}
