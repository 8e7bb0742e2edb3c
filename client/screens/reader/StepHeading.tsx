import type { ReactElement } from "react";

import { Accent, Headline } from "@/components/Headline";

/** Renders `text`, which has exactly one accent span between asterisks. */
export function StepHeading({ text }: { text: string }): ReactElement {
  const [prefix, accentText, suffix] = text.split("*");

  return (
    <Headline variant="subheadline">
      {prefix}
      <Accent>{accentText}</Accent>
      {suffix}
    </Headline>
  );
}
