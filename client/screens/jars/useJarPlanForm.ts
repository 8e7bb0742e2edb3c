import { useMemo, useState } from "react";

import { useConfirm } from "@/components/ConfirmDialog";
import { showToast } from "@/components/Toast";
import { useServices } from "@/context/ServicesContext";
import { useToday } from "@/context/TodayContext";
import { sumValues } from "@/domain/arithmetic";
import { validatePercents } from "@/domain/forms/fieldValidation";
import {
  getInitialJarNames,
  getInitialPercentTexts,
  getJarNameErrors,
  renameJars,
  type JarPlanDraft,
} from "@/domain/forms/jarPlanDraft";
import {
  applyJarPlanEdit,
  createJarPlanIdentity,
  disableJarPlan,
  type ActiveJarPlan,
  type JarPlanChange,
} from "@/domain/jarPlans";
import { enableCarryOver } from "@/domain/listChanges";
import type { MoneyList } from "@/domain/schemas/list";
import { useListEntries } from "@/hooks/useListEntries";
import { useListJars } from "@/hooks/useListJars";
import { useSave } from "@/hooks/useSave";
import { useDiscardGuard, useFinishEditing } from "@/navigation/editorNavigation";
import { entrySaved } from "@/store/slices/entries";
import { jarSaved } from "@/store/slices/jars";
import { listSaved } from "@/store/slices/lists";

interface JarPlanPreview extends JarPlanChange {
  remainingMinor: number;
}

export interface JarPlanForm {
  list: MoneyList;
  draft: JarPlanDraft;
  updateDraft: (changes: Partial<JarPlanDraft>) => void;
  selectPlan: (plan: ActiveJarPlan) => void;
  /** The typed name of each jar of `draft.plan`. */
  names: string[];
  nameErrors: (string | null)[];
  setName: (jarIndex: number, name: string) => void;
  percents: number[];
  percentError: string | null;
  setPercentText: (jarIndex: number, text: string) => void;
  /** What saving would commit. Null while the percentages are invalid. */
  preview: JarPlanPreview | null;
  canSave: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
  confirmDisable: () => Promise<void>;
}

function replaceText(texts: readonly string[], replacedIndex: number, newText: string): string[] {
  return texts.map((text, index) => (index === replacedIndex ? newText : text));
}

function useJarPlanPreview(
  list: MoneyList,
  draft: JarPlanDraft,
  names: readonly string[],
): JarPlanPreview | null {
  const today = useToday();
  const entries = useListEntries(list.id);
  const jars = useListJars(list.id);
  const { clock, generateId } = useServices();
  const [identity] = useState(() =>
    createJarPlanIdentity(generateId, clock.getNow().toISOString()),
  );

  const change = useMemo(() => {
    const { percents, errorMessage } = validatePercents(draft.percentTexts);
    if (errorMessage) return null;
    const baseList = draft.enablesCarryOver ? enableCarryOver(list, today) : list;
    return applyJarPlanEdit(
      { list: baseList, jars, entries },
      { ...draft, percents },
      identity,
      today,
    );
  }, [list, jars, entries, draft, identity, today]);

  return (
    change && {
      ...change,
      jars: renameJars(change.jars, names),
      remainingMinor: sumValues(Object.values(change.balances)),
    }
  );
}

export function useJarPlanForm(list: MoneyList, initialPlan: ActiveJarPlan): JarPlanForm {
  const today = useToday();
  const jars = useListJars(list.id);
  const { saveChanges, isSaving } = useSave();
  const requestConfirmation = useConfirm();
  const finishEditing = useFinishEditing();

  // The names are separate state, so that typing one does not traverse the entries.
  const [allNames, setAllNames] = useState(() => getInitialJarNames(jars));
  const [draft, setDraft] = useState<JarPlanDraft>(() => ({
    plan: initialPlan,
    percentTexts: getInitialPercentTexts(list, jars, initialPlan),
    settlementJarIndex: 0,
    enablesCarryOver: false,
  }));
  const serializedValues = JSON.stringify([allNames, draft]);
  const [initialSerializedValues] = useState(serializedValues);
  useDiscardGuard(serializedValues !== initialSerializedValues);

  const { percents, errorMessage: percentError } = validatePercents(draft.percentTexts);
  const names = allNames.slice(0, percents.length);
  const nameErrors = getJarNameErrors(names);
  const preview = useJarPlanPreview(list, draft, names);
  const canSave = preview !== null && nameErrors.every((message) => message === null);

  function updateDraft(changes: Partial<JarPlanDraft>): void {
    setDraft({ ...draft, ...changes });
  }

  function selectPlan(plan: ActiveJarPlan): void {
    if (plan !== draft.plan)
      updateDraft({ plan, percentTexts: getInitialPercentTexts(list, jars, plan) });
  }

  async function submitForm(): Promise<void> {
    if (!canSave) return;
    const isSaved = await saveChanges([
      listSaved(preview.list),
      ...preview.jars.map((jar) => jarSaved(jar)),
      ...preview.transfers.map((transfer) => entrySaved(transfer)),
    ]);
    if (!isSaved) return;
    showToast({ message: "Jars saved" });
    finishEditing();
  }

  async function confirmDisable(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Turn jars off?",
      message:
        "Your list keeps all its money and entries. If you turn jars back on after your next allowance, what’s left is shared out fresh.",
      confirmLabel: "Turn off",
    });
    if (!isConfirmed || !(await saveChanges([listSaved(disableJarPlan(list, jars, today))])))
      return;
    showToast({ message: "Jars are off" });
    finishEditing();
  }

  return {
    list,
    draft,
    updateDraft,
    selectPlan,
    names,
    nameErrors,
    setName: (jarIndex, name) => setAllNames(replaceText(allNames, jarIndex, name)),
    percents,
    percentError,
    setPercentText: (jarIndex, text) =>
      updateDraft({ percentTexts: replaceText(draft.percentTexts, jarIndex, text) }),
    preview,
    canSave,
    isSaving,
    submitForm,
    confirmDisable,
  };
}
