import type { PropsWithChildren, ReactElement } from "react";

import { useIsCompact } from "@/hooks/useIsCompact";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Mascot } from "./Mascot";
import { HStack, VStack } from "./Stack";

/** A short remark from the mascot, in a tinted card. */
export function MascotRemark({ children }: PropsWithChildren): ReactElement {
  const isCompact = useIsCompact();
  const Stack = isCompact ? VStack : HStack;

  return (
    <Card isTinted>
      <Stack gap="md">
        <Mascot size={52} hasCoinAbove />
        <VStack fill={!isCompact}>
          <AppText>{children}</AppText>
        </VStack>
      </Stack>
    </Card>
  );
}
