import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { playLightHaptic } from "@/components/haptics";
import { MascotRemark } from "@/components/MascotRemark";
import { VStack } from "@/components/Stack";
import { RADIUS, SPACING } from "@/constants/layout";
import type { Content, Question } from "@/content/schema";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import { AnswerOption, type AnswerMark } from "./AnswerOption";
import { StepHeading } from "./StepHeading";
import { ContentCover } from "../shared/ContentCover";

interface QuestionStepProps {
  content: Content;
  question: Question;
  /** The first option that was chosen. Only that one is saved and scored. */
  answerIndex: number | undefined;
  onAnswer: (optionIndex: number) => void;
  /** Called once the explanation of a pressed option is laid out. */
  onFeedbackShown: () => void;
}

export function QuestionStep({
  content,
  question,
  answerIndex,
  onAnswer,
  onFeedbackShown,
}: QuestionStepProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const selectedIndex = pressedIndex ?? answerIndex;
  const selectedOption = selectedIndex === undefined ? undefined : question.options[selectedIndex];
  const verdict = selectedOption?.isCorrect ? "That’s it." : "Not quite.";
  useAnnouncement(
    selectedOption && pressedIndex !== null ? `${verdict} ${selectedOption.explanation}` : null,
  );

  function selectOption(optionIndex: number): void {
    playLightHaptic();
    setPressedIndex(optionIndex);
    if (answerIndex === undefined) onAnswer(optionIndex);
  }

  function getMark(optionIndex: number): AnswerMark | null {
    if (answerIndex === undefined) return null;
    if (question.options[optionIndex].isCorrect) return "correct";
    return optionIndex === answerIndex || optionIndex === selectedIndex ? "incorrect" : null;
  }

  return (
    <>
      {/* In a short window, the cover would push the options out of view. */}
      {!isShortWindow && (
        <ContentCover cover={content.cover} drawingSize={120} style={styles.cover} />
      )}
      <VStack gap="xs">
        <AppText variant="label" color="accent">
          Question {content.questions.indexOf(question) + 1} of {content.questions.length}
        </AppText>
        <StepHeading text={question.prompt} />
      </VStack>
      <VStack role="radiogroup" aria-label="Answers" gap="sm">
        {question.options.map((option, index) => (
          <AnswerOption
            key={index}
            text={option.text}
            mark={getMark(index)}
            isSelected={index === selectedIndex}
            onPress={() => selectOption(index)}
          />
        ))}
      </VStack>
      {selectedOption && (
        <VStack
          key={selectedIndex}
          gap="sm"
          onLayout={pressedIndex === null ? undefined : onFeedbackShown}
        >
          <MascotRemark>
            <AppText variant="bodyStrong">{verdict}</AppText> {selectedOption.explanation}
          </MascotRemark>
          {!selectedOption.isCorrect && (
            <AppText variant="caption" color="textSecondary" align="center">
              Tap the checked answer to see why it works.
            </AppText>
          )}
        </VStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cover: { padding: SPACING.sm, borderRadius: RADIUS.card } });
