import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { GUIDES, LESSONS } from "@/content/catalog";
import { getFillRatio } from "@/domain/arithmetic";
import { useContentProgress } from "@/hooks/useContentProgress";
import type { TabScreenProps } from "@/navigation/routes";

import { LessonCard } from "./LessonCard";

/** The serif face draws the digit 1 like the letter l, so the headline spells its numbers. */
const COUNT_WORDS = ["One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine"];

function getHeadlineParts(completedCount: number): [plainText: string, accentText: string] {
  if (completedCount === 0) return ["Get good with money,", "a few minutes at a time"];
  if (completedCount === LESSONS.length) return ["Every lesson,", "tucked away"];
  return [
    `${COUNT_WORDS[completedCount - 1]} down,`,
    `${COUNT_WORDS[LESSONS.length - completedCount - 1].toLowerCase()} to go`,
  ];
}

export function LessonsScreen({ navigation }: TabScreenProps<"Lessons">): ReactElement {
  const progressById = useContentProgress();
  const completedCount = LESSONS.filter(({ id }) => progressById.get(id)?.completed).length;
  const [plainText, accentText] = getHeadlineParts(completedCount);

  return (
    <Screen title="Lessons" kind="tab">
      <Headline>
        {plainText} <Accent>{accentText}</Accent>.
      </Headline>
      {completedCount > 0 && (
        <ProgressBar fillRatio={getFillRatio(completedCount, LESSONS.length)} />
      )}
      <VStack gap="md">
        {LESSONS.map((lesson, index) => (
          <LessonCard
            key={lesson.id}
            lesson={lesson}
            lessonNumber={index + 1}
            progress={progressById.get(lesson.id)}
          />
        ))}
      </VStack>
      <RowGroup>
        <Row
          icon="zap"
          label="Want something quicker?"
          description={`${GUIDES.length} short guides in Saving ideas`}
          onPress={() => navigation.navigate("SavingIdeas")}
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        General education, not personal advice.
      </AppText>
    </Screen>
  );
}
