import { useRef, type ReactElement } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { useConfirm } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { getContent } from "@/content/catalog";
import { countNumberedSteps } from "@/content/steps";
import type { RootStackScreenProps } from "@/navigation/routes";

import { ActivityStep } from "./ActivityStep";
import { FinishStep } from "./FinishStep";
import { PageStep } from "./PageStep";
import { QuestionStep } from "./QuestionStep";
import { ReaderFooter } from "./ReaderFooter";
import { StepBar } from "./StepBar";
import { useReader } from "./useReader";

function ContentReader({ contentId }: { contentId: string }): ReactElement {
  const reader = useReader(getContent(contentId));
  const requestConfirmation = useConfirm();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { content, step, stepIndex } = reader;

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Start again?",
      message: "You’ll go back to the first page, with fresh tries at the questions.",
      confirmLabel: "Go to the first page",
    });
    if (isConfirmed) reader.restartContent();
  }

  return (
    <Screen
      title={content.title}
      kind="editor"
      isScrollable={false}
      headerActions={
        stepIndex > 0 &&
        step.type !== "finish" && (
          <IconButton icon="rotate-ccw" accessibilityLabel="Start again" onPress={confirmRestart} />
        )
      }
    >
      <StepBar stepIndex={stepIndex} stepCount={countNumberedSteps(content)} />
      {/* The key resets the scroll offset and the step's own state. */}
      <ScreenBody key={stepIndex} scrollRef={scrollRef} footer={<ReaderFooter reader={reader} />}>
        {step.type === "page" && (
          <PageStep page={step.page} gradientName={content.cover.gradient} />
        )}
        {step.type === "activity" && (
          <ActivityStep activity={step.activity} currency={reader.currency} />
        )}
        {step.type === "question" && (
          <QuestionStep
            content={content}
            question={step.question}
            answerIndex={reader.answers[step.question.id]}
            onAnswer={(optionIndex) => reader.saveAnswer(step.question.id, optionIndex)}
            onFeedbackShown={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          />
        )}
        {step.type === "finish" && <FinishStep reader={reader} />}
      </ScreenBody>
    </Screen>
  );
}

export function ReaderScreen({ route }: RootStackScreenProps<"Reader">): ReactElement {
  return <ContentReader key={route.params.contentId} contentId={route.params.contentId} />;
}
