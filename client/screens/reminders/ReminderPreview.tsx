import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GradientTile } from "@/components/GradientTile";
import { Mascot } from "@/components/Mascot";
import { Section } from "@/components/Section";
import { HStack, VStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { REMINDER_CONTENT } from "@/domain/reminders";

export function ReminderPreview(): ReactElement {
  return (
    <Section title="What you’ll see">
      <GradientTile gradientName="purple" style={styles.backdrop}>
        <Card style={styles.notification}>
          <HStack gap="md">
            <GradientTile gradientName="orange" style={styles.appIcon}>
              <Mascot size={38} />
            </GradientTile>
            <VStack fill>
              <AppText variant="bodyStrong">{REMINDER_CONTENT.title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {REMINDER_CONTENT.body}
              </AppText>
            </VStack>
          </HStack>
        </Card>
      </GradientTile>
      <AppText variant="caption" color="textSecondary">
        A reminder never shows your amounts. Tap one to add an entry.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.card,
  },
  notification: { alignSelf: "stretch", padding: SPACING.md },
  appIcon: { width: 44, height: 44, borderRadius: RADIUS.cover },
});
