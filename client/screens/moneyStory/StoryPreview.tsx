import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Cover } from "@/components/Cover";
import { InverseCard } from "@/components/InverseCard";
import { VStack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { formatDateRange } from "@/domain/format/dateFormat";
import { formatCount } from "@/domain/format/text";
import type { SpendingReport } from "@/domain/reports/spendingReport";
import {
  getListedPhotoRefs,
  getStorySentences,
  MAX_STORY_ENTRIES,
} from "@/domain/story/storyContent";

import type { ReportProps } from "../shared/useSpendingReport";

function listContents(report: SpendingReport): string {
  const entryCount = report.entries.length;
  const photoCount = getListedPhotoRefs(report).length;
  const contents = [
    report.spentMinor > 0 && "2 charts",
    entryCount > MAX_STORY_ENTRIES
      ? `latest ${formatCount(MAX_STORY_ENTRIES, "entry", "entries")}`
      : formatCount(entryCount, "entry", "entries"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ];
  return contents.filter(Boolean).join(" · ");
}

/** The story's cover and opening sentences, as the PDF will have them. */
export function StoryPreview({ report, context }: ReportProps): ReactElement {
  return (
    <Card isPadded={false}>
      <Cover source={context.list} height={148} shape="banner" />
      <InverseCard style={styles.title}>
        <AppText variant="label" color="onInverseSecondary">
          {formatDateRange(report.range, context.today)}
        </AppText>
        <AppText variant="headline" color="onInverse">
          {context.list.name}
        </AppText>
      </InverseCard>
      <VStack gap="md" style={styles.body}>
        <AppText>{getStorySentences(report, context).join(" ")}</AppText>
        <AppText variant="label" color="textSecondary">
          {listContents(report)}
        </AppText>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xs, borderRadius: 0 },
  body: { padding: SPACING.xl },
});
