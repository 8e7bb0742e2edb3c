import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import type { Option } from "@/components/RadioList";
import { useOptionPicker } from "@/components/useOptionPicker";
import { getJarName } from "@/domain/format/entryText";
import { getVisibleJars } from "@/domain/jars";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { EntryForm } from "./useEntryForm";

interface JarField {
  title: string;
  formatLabel: (jarName: string) => string;
  /** The label of the option that names no jar. A transfer has none. */
  sharedLabel?: string;
}

const JAR_FIELDS = {
  purchaseJarId: {
    title: "Which jar pays?",
    formatLabel: (jarName) => `${jarName} jar`,
    sharedLabel: "All jars",
  },
  topUpJarId: {
    title: "Which jar gets it?",
    formatLabel: (jarName) => `${jarName} jar`,
    sharedLabel: "Share across jars",
  },
  fromJarId: { title: "Move it from", formatLabel: (jarName) => `From ${jarName}` },
  toJarId: { title: "Move it to", formatLabel: (jarName) => `To ${jarName}` },
} satisfies Record<string, JarField>;

const SHARED_VALUE = "shared";

export function JarChip({
  form,
  field,
}: {
  form: EntryForm;
  field: keyof typeof JAR_FIELDS;
}): ReactElement {
  const { list, jars, jarBalances, draft, updateDraft } = form;
  const pickOption = useOptionPicker();
  const { formatBalance } = useMoneyFormat(list.currency);
  const { title, formatLabel, sharedLabel }: JarField = JAR_FIELDS[field];
  const jarId = draft[field];

  async function pickJar(): Promise<void> {
    const options: Option<string>[] = getVisibleJars(list.jarPlan, jars, jarBalances).map(
      ({ id, name }) => ({
        value: id,
        label: name,
        description: formatBalance(jarBalances[id]),
      }),
    );
    if (sharedLabel)
      options.push({
        value: SHARED_VALUE,
        label: sharedLabel,
        description: "Split by your percentages",
      });

    const value = await pickOption({ title, options, value: jarId ?? SHARED_VALUE });
    if (value) updateDraft({ [field]: value === SHARED_VALUE ? null : value });
  }

  return (
    <Chip
      icon="archive"
      label={jarId ? formatLabel(getJarName(jars, jarId)) : (sharedLabel ?? title)}
      onPress={pickJar}
    />
  );
}
