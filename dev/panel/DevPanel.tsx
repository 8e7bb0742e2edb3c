import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Chip, ChipGroup } from "@/components/Chip";
import { Headline } from "@/components/Headline";
import { SectionLabel } from "@/components/SectionLabel";
import { VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { THEMES } from "@/constants/theme";

import type { DevController } from "../DevController";
import { SAMPLE_NAMES } from "../samples";
import { DEV_TOOL_THEME, DevToolProviders } from "./DevToolProviders";

const CLOCK_STEPS = [-1, 1, 7, 30];

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <VStack>
      <SectionLabel>{title}</SectionLabel>
      <ChipGroup>{children}</ChipGroup>
    </VStack>
  );
}

function Controls({ controller }: { controller: DevController }): ReactElement {
  const { options, fakes } = controller.environment;
  useSyncExternalStore(
    (listener) => options.subscribe(listener),
    () => JSON.stringify(options.values),
  );

  return (
    <>
      <Section title="Replace the data">
        {SAMPLE_NAMES.map((name) => (
          <Chip key={name} label={name} onPress={() => controller.loadSample(name)} />
        ))}
        <Chip label="Erase" onPress={() => controller.eraseJournal()} />
      </Section>
      <Section title={`Clock · ${controller.getToday()}`}>
        {CLOCK_STEPS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`${dayCount > 0 ? "+" : ""}${dayCount} d`}
            onPress={() => controller.moveClock(dayCount)}
          />
        ))}
        <Chip label="Now" onPress={() => fakes.clock.setNow(new Date())} />
      </Section>
      <Section title="App">
        <Chip label="Leave and return" onPress={() => controller.simulateLeaveAndReturn()} />
        <Chip label="Show the widgets" onPress={() => controller.showLauncher()} />
        <Chip label="Tap a reminder" onPress={() => controller.tapReminder()} />
      </Section>
      {options.listOptions().map(({ name, choices, value }) => (
        <Section key={name} title={name}>
          {choices.map((choice) => (
            <Chip
              key={choice}
              label={choice}
              isSelected={choice === value}
              onPress={() => options.setOption(name, choice)}
            />
          ))}
        </Section>
      ))}
    </>
  );
}

export function DevPanel({
  controller,
  onClose,
}: {
  controller: DevController;
  onClose?: () => void;
}): ReactElement {
  return (
    <DevToolProviders services={controller.environment.services}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Headline>Dev panel</Headline>
        {onClose && <Button label="Back to the app" onPress={onClose} />}
        <Controls controller={controller} />
      </ScrollView>
    </DevToolProviders>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: THEMES[DEV_TOOL_THEME.theme].background },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingVertical: SPACING.xxl },
});
