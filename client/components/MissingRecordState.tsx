import type { ReactElement } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Accent } from "./Headline";

interface MissingRecordStateProps {
  recordName: string;
  buttonLabel: string;
  onPress: () => void;
}

/** The state of a screen whose record was deleted while it was open. */
export function MissingRecordState({
  recordName,
  buttonLabel,
  onPress,
}: MissingRecordStateProps): ReactElement {
  return (
    <EmptyState
      title={
        <>
          This {recordName} <Accent>is gone</Accent>.
        </>
      }
      message="It was deleted, or replaced by a backup."
    >
      <Button label={buttonLabel} onPress={onPress} />
    </EmptyState>
  );
}
