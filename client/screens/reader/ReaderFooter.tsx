import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { HStack, VStack } from "@/components/Stack";
import { countNumberedSteps } from "@/content/steps";

import type { Reader } from "./useReader";
import { useTryIt } from "./useTryIt";

export function ReaderFooter({ reader }: { reader: Reader }): ReactElement {
  const openTryIt = useTryIt();
  const { content, step, stepIndex, answers, openStep } = reader;

  return (
    <HStack gap="md">
      {stepIndex > 0 && (
        <IconButton
          icon="arrow-left"
          variant="tonal"
          accessibilityLabel="Previous page"
          onPress={() => openStep(stepIndex - 1)}
        />
      )}
      <VStack fill>
        {step.type === "finish" ? (
          <Button label={content.tryIt.label} onPress={() => openTryIt(content.tryIt.action)} />
        ) : (
          <Button
            label={stepIndex + 1 === countNumberedSteps(content) ? "Finish" : "Next"}
            disabled={step.type === "question" && answers[step.question.id] === undefined}
            onPress={() => openStep(stepIndex + 1)}
          />
        )}
      </VStack>
    </HStack>
  );
}
