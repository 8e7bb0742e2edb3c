import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, RowGroup } from "@/components/Card";
import { Celebration } from "@/components/Celebration";
import { GradientTile } from "@/components/GradientTile";
import { Accent, Headline } from "@/components/Headline";
import { IconBadge } from "@/components/Icon";
import { Mascot } from "@/components/Mascot";
import { Row } from "@/components/Row";
import { SectionLabel } from "@/components/SectionLabel";
import { VStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import { countCorrectAnswers } from "@/content/steps";
import { useTheme } from "@/context/ThemeContext";

import { SourceLinks } from "./SourceLinks";
import type { Reader } from "./useReader";
import { ContentCover } from "../shared/ContentCover";

const WORDING_BY_KIND = {
  guide: { noun: "idea", tryItTitle: "Try it" },
  lesson: { noun: "lesson", tryItTitle: "Try in your list" },
};

function describeScore(correctCount: number, questionCount: number): string {
  if (correctCount === 0) return "Those were tricky questions. Now you know where the catch is.";
  const remark =
    correctCount === questionCount ? "Nothing gets past you." : "Now you know the rest too.";
  return `${correctCount} of ${questionCount} on the first try. ${remark}`;
}

export function FinishStep({ reader }: { reader: Reader }): ReactElement {
  const navigation = useNavigation();
  const theme = useTheme();
  const { content, answers, nextContent } = reader;
  const { noun, tryItTitle } = WORDING_BY_KIND[reader.kind];

  return (
    <>
      <VStack style={styles.celebration}>
        <GradientTile gradientName={content.cover.gradient} style={styles.banner}>
          <Mascot size={132} fillRatio={1} hasCoinAbove />
        </GradientTile>
        {reader.isCelebrating && <Celebration />}
      </VStack>
      <VStack gap="xs">
        <Headline>
          That one’s <Accent>tucked away</Accent>.
        </Headline>
        <AppText color="textSecondary">
          {describeScore(countCorrectAnswers(content, answers), content.questions.length)}
        </AppText>
      </VStack>
      <Card isTinted>
        <VStack gap="xs">
          <SectionLabel color="accent">{tryItTitle}</SectionLabel>
          <AppText variant="reading">{content.tryIt.description}</AppText>
        </VStack>
      </Card>
      <RowGroup>
        {nextContent && (
          <Row
            label={`Next ${noun}`}
            description={nextContent.title}
            leading={
              <ContentCover cover={nextContent.cover} drawingSize={36} style={styles.thumbnail} />
            }
            onPress={() =>
              navigation.dispatch(StackActions.replace("Reader", { contentId: nextContent.id }))
            }
          />
        )}
        <Row
          label="Start again"
          leading={<IconBadge name="rotate-ccw" color={theme.accent} />}
          trailing={null}
          onPress={reader.restartContent}
        />
      </RowGroup>
      {content.sourceLinks.length > 0 && <SourceLinks urls={content.sourceLinks} />}
      <AppText variant="caption" color="textSecondary">
        This is general education, not personal advice. The prices are examples.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  celebration: { zIndex: 1 },
  banner: { padding: SPACING.lg, borderRadius: RADIUS.card },
  thumbnail: { padding: 2, borderRadius: RADIUS.cover },
});
