import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { MascotRemark } from "@/components/MascotRemark";
import { FONT_FAMILIES } from "@/constants/typography";
import type { Page } from "@/content/schema";
import type { GradientName } from "@/illustrations/palette";

import { ExampleCard } from "./ExampleCard";
import { PagePicture } from "./PagePicture";
import { StepHeading } from "./StepHeading";

interface PageStepProps {
  page: Page;
  gradientName: GradientName;
}

/** One or two words and a colon at the start of a paragraph, such as a speaker's name. */
const LEAD_IN_PATTERN = /^[\p{L}’]+( [\p{L}’]+)?:/u;

function Paragraph({ text }: { text: string }): ReactElement {
  const leadIn = LEAD_IN_PATTERN.exec(text)?.[0] ?? "";

  return (
    <AppText variant="reading">
      <AppText variant="reading" style={styles.leadIn}>
        {leadIn}
      </AppText>
      {text.slice(leadIn.length)}
    </AppText>
  );
}

export function PageStep({ page, gradientName }: PageStepProps): ReactElement {
  return (
    <>
      <PagePicture picture={page.picture} gradientName={gradientName} />
      <StepHeading text={page.heading} />
      {page.paragraphs.map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
      {page.example && <ExampleCard example={page.example} />}
      {page.remark !== undefined && <MascotRemark>{page.remark}</MascotRemark>}
    </>
  );
}

const styles = StyleSheet.create({ leadIn: { fontFamily: FONT_FAMILIES.sansStrong } });
