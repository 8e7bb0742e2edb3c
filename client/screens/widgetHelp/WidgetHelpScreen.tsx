import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { HStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { useServices } from "@/context/ServicesContext";

import { WIDGET_INSTRUCTIONS } from "./widgetInstructions";
import { WidgetSample } from "./WidgetSample";

function StepRow({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  return (
    <HStack accessible gap="md" style={styles.step}>
      <AppText variant="title" color="accent" align="center" style={styles.stepNumber}>
        {stepNumber}
      </AppText>
      <AppText style={styles.stepText}>{text}</AppText>
    </HStack>
  );
}

export function WidgetHelpScreen(): ReactElement {
  const { widgetPublisher } = useServices();
  const { steps, changeList, addEntries } = WIDGET_INSTRUCTIONS[widgetPublisher.getPlatform()];

  return (
    <Screen title="Widgets">
      <Headline>
        See what’s left <Accent>at a glance</Accent>.
      </Headline>
      <WidgetSample />
      <Section title="Add a widget">
        <RowGroup>
          {steps.map((text, index) => (
            <StepRow key={text} stepNumber={index + 1} text={text} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Good to know">
        <RowGroup>
          <Row icon="repeat" label="Switch its list" description={changeList} />
          <Row icon="plus-circle" label="Add entries faster" description={addEntries} />
          <Row
            icon="moon"
            label="Fresh every morning"
            description="Widgets move on to the new day by themselves, even on allowance day."
          />
          <Row
            icon="lock"
            label="Private when you want"
            description="Anyone who sees your home screen sees your widgets. With app lock on, they say “Locked” and show no amounts."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  stepNumber: { minWidth: 18 },
  stepText: { flex: 1 },
});
