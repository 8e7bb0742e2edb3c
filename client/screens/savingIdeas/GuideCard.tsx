import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import type { Content } from "@/content/schema";
import { getReadingStatus } from "@/content/steps";
import { TOPIC_LABELS } from "@/content/topics";
import type { ContentProgress } from "@/domain/schemas/progress";

import { ContentCover } from "../shared/ContentCover";
import { ReadingMark } from "../shared/ReadingMark";

interface GuideCardProps {
  guide: Content;
  progress: ContentProgress | undefined;
}

/** Half of the gap between two cards. */
export const GUIDE_CARD_MARGIN = SPACING.md / 2;

export const GuideCard = memo(function GuideCard({
  guide,
  progress,
}: GuideCardProps): ReactElement {
  const navigation = useNavigation();
  const status = getReadingStatus(guide, progress);

  return (
    <Touchable
      aria-label={`${guide.title}, ${TOPIC_LABELS[guide.topic]}, ${status.label}`}
      onPress={() => navigation.navigate("Reader", { contentId: guide.id })}
      style={styles.cell}
    >
      <Card isPadded={false} style={styles.stretched}>
        <ContentCover cover={guide.cover} drawingSize={104} style={styles.cover} />
        <VStack gap="xs" style={[styles.stretched, styles.text]}>
          <AppText variant="label" color="textSecondary">
            {TOPIC_LABELS[guide.topic]}
          </AppText>
          <AppText variant="title" style={styles.stretched}>
            {guide.title}
          </AppText>
          <ReadingMark status={status} />
        </VStack>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: GUIDE_CARD_MARGIN },
  stretched: { flexGrow: 1 },
  cover: { padding: SPACING.xs },
  text: { padding: SPACING.md, paddingRight: SPACING.sm },
});
