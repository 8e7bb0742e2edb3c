import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { VStack } from "@/components/Stack";
import { ToggleRow } from "@/components/ToggleRow";
import { useLocale } from "@/context/DeviceSettingsContext";
import { formatTime } from "@/domain/reminders";
import { useActiveLists } from "@/hooks/useLists";
import { useSettings } from "@/hooks/useSettings";
import type { RootStackScreenProps } from "@/navigation/routes";
import { BackupRows } from "@/screens/backup/BackupRows";
import { PlusRow } from "@/screens/plus/PlusRow";

import { AppLockRow } from "./AppLockRow";
import { FirstListRow } from "./FirstListRow";
import { ThemeSwatches } from "./ThemeSwatches";
import { useThemeChoice } from "./useThemeChoice";

export function SettingsScreen({ navigation }: RootStackScreenProps<"Settings">): ReactElement {
  const { themeName, followsSystemTheme, selectTheme, setFollowsSystemTheme } = useThemeChoice();
  const { reminderTime } = useSettings();
  const { uses24HourClock } = useLocale();
  const lists = useActiveLists();

  return (
    <Screen title="Settings">
      <VStack gap="md">
        <Headline>
          Make it <Accent>yours</Accent>.
        </Headline>
        <ThemeSwatches value={themeName} onChange={selectTheme} />
      </VStack>
      <RowGroup>
        <ToggleRow
          icon="moon"
          label="Go dark with my phone"
          value={followsSystemTheme}
          onChange={setFollowsSystemTheme}
        />
        <Row
          icon="bell"
          label="Reminders"
          value={reminderTime ? formatTime(reminderTime, uses24HourClock) : "Off"}
          onPress={() => navigation.navigate("Reminders")}
        />
        <AppLockRow />
        <Row icon="grid" label="Widgets" onPress={() => navigation.navigate("WidgetHelp")} />
        {lists.length > 1 && <FirstListRow lists={lists} />}
      </RowGroup>
      <Section title="Saved on this phone">
        <BackupRows />
      </Section>
      <RowGroup>
        <PlusRow />
        <Row icon="info" label="About" onPress={() => navigation.navigate("About")} />
      </RowGroup>
    </Screen>
  );
}
