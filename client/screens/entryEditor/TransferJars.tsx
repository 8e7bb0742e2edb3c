import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import { useIsCompact } from "@/hooks/useIsCompact";

import { JarChip } from "./JarChip";
import type { EntryForm } from "./useEntryForm";

export function TransferJars({ form }: { form: EntryForm }): ReactElement {
  const isCompact = useIsCompact();

  return (
    <HStack wrap={isCompact} gap="xs" justify="center">
      <JarChip form={form} field="fromJarId" />
      {!isCompact && <Icon name="arrow-right" size={16} color="textSecondary" />}
      <JarChip form={form} field="toJarId" />
    </HStack>
  );
}
