import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { HStack, VStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import type { Content } from "@/content/schema";
import { getReadingStatus } from "@/content/steps";
import type { ContentProgress } from "@/domain/schemas/progress";
import { useIsCompact } from "@/hooks/useIsCompact";

import { ContentCover } from "../shared/ContentCover";
import { ReadingMark } from "../shared/ReadingMark";

interface LessonCardProps {
  lesson: Content;
  lessonNumber: number;
  progress: ContentProgress | undefined;
}

export function LessonCard({ lesson, lessonNumber, progress }: LessonCardProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const status = getReadingStatus(lesson, progress);

  return (
    <Touchable
      aria-label={`${lesson.title}, lesson ${lessonNumber}, ${status.label}`}
      accessibilityHint={lesson.summary}
      onPress={() => navigation.navigate("Reader", { contentId: lesson.id })}
    >
      <Card isPadded={false} style={!isCompact && styles.sideBySide}>
        <ContentCover cover={lesson.cover} drawingSize={88} style={styles.cover} />
        <VStack fill={!isCompact} gap="xs" style={styles.text}>
          <HStack wrap gap="xs" justify="space-between">
            <AppText variant="label" color="textSecondary">
              Lesson {lessonNumber}
            </AppText>
            <ReadingMark status={status} />
          </HStack>
          <AppText variant="title">{lesson.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {lesson.summary}
          </AppText>
        </VStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  cover: { padding: SPACING.xs },
  text: { padding: SPACING.md },
});
