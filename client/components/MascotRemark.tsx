import type { PropsWithChildren, ReactElement } from "react";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Mascot } from "./Mascot";
import { HStack, VStack } from "./Stack";

/** A short remark from the mascot, in a tinted card. */
export function MascotRemark({ children }: PropsWithChildren): ReactElement {
  return (
    <Card isTinted>
      <HStack gap="md">
        <Mascot size={52} hasCoinAbove />
        <VStack fill>
          <AppText>{children}</AppText>
        </VStack>
      </HStack>
    </Card>
  );
}
