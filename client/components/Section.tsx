import type { PropsWithChildren, ReactElement } from "react";

import { SectionLabel } from "./SectionLabel";
import { VStack } from "./Stack";

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <VStack gap="sm">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </VStack>
  );
}
