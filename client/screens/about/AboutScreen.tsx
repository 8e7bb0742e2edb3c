import Constants from "expo-constants";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card, RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Mascot } from "@/components/Mascot";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { HStack, VStack } from "@/components/Stack";

import { ABOUT_SECTIONS } from "./aboutSections";

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <Headline>
        Your money is <Accent>your business</Accent>.
      </Headline>
      <Card isTinted>
        <HStack gap="md">
          <Mascot size={64} hasCoinAbove />
          <VStack fill>
            <AppText variant="title">Tuckjar</AppText>
            <AppText variant="caption">Version {Constants.expoConfig?.version}</AppText>
          </VStack>
        </HStack>
      </Card>
      {ABOUT_SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <Row key={row.label} {...row} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
