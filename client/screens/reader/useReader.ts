import { useMemo, useState } from "react";

import { GUIDES, LESSONS } from "@/content/catalog";
import { localizeContent } from "@/content/moneyTokens";
import type { Content } from "@/content/schema";
import { findNextContent, getResumeIndex, getSteps, type Step } from "@/content/steps";
import { useLocale } from "@/context/DeviceSettingsContext";
import { useServices } from "@/context/ServicesContext";
import type { ContentProgress } from "@/domain/schemas/progress";
import { useContentProgress } from "@/hooks/useContentProgress";
import { useDefaultCurrency } from "@/hooks/useDefaultCurrency";
import { useCommit } from "@/hooks/useSave";
import { progressSaved } from "@/store/slices/progress";

interface ReaderState {
  stepIndex: number;
  answers: ContentProgress["answers"];
}

export interface Reader extends ReaderState {
  /** Its money tokens are formatted in `currency`. */
  content: Content;
  kind: ContentProgress["kind"];
  currency: string;
  step: Step;
  nextContent: Content | undefined;
  /** True from saving the first completion until the next change. */
  isCelebrating: boolean;
  openStep: (stepIndex: number) => void;
  saveAnswer: (questionId: string, optionIndex: number) => void;
  restartContent: () => void;
}

export function useReader(source: Content): Reader {
  const { clock } = useServices();
  const locale = useLocale();
  const commitChanges = useCommit();
  const progressById = useContentProgress();
  const currency = useDefaultCurrency();
  const content = useMemo(
    () => localizeContent(source, currency, locale),
    [source, currency, locale],
  );
  const kind = LESSONS.includes(source) ? "lesson" : "guide";
  const steps = getSteps(content);
  const progress = progressById.get(source.id);

  // Local state, so that reading continues when a save fails.
  const [state, setState] = useState<ReaderState>(() => ({
    stepIndex: getResumeIndex(source, progress),
    answers: progress?.answers ?? {},
  }));
  const [celebratedState, setCelebratedState] = useState<ReaderState | null>(null);

  async function saveState(nextState: ReaderState): Promise<void> {
    const wasCompleted = progress?.completed ?? false;
    const isFinishStep = steps[nextState.stepIndex].type === "finish";
    setState(nextState);
    const isSaved = await commitChanges([
      progressSaved({
        contentId: source.id,
        kind,
        pagesSeen: nextState.stepIndex + 1,
        answers: nextState.answers,
        completed: wasCompleted || isFinishStep,
        updatedAt: clock.getNow().toISOString(),
      }),
    ]);
    if (isSaved && isFinishStep && !wasCompleted) setCelebratedState(nextState);
  }

  return {
    ...state,
    content,
    kind,
    currency,
    step: steps[state.stepIndex],
    nextContent: findNextContent(kind === "lesson" ? LESSONS : GUIDES, source.id, progressById),
    isCelebrating: celebratedState === state,
    openStep: (stepIndex) => saveState({ ...state, stepIndex }),
    saveAnswer: (questionId, optionIndex) =>
      saveState({ ...state, answers: { ...state.answers, [questionId]: optionIndex } }),
    restartContent: () => saveState({ stepIndex: 0, answers: {} }),
  };
}
