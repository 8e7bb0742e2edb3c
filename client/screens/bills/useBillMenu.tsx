import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { useOverlay } from "@/context/OverlayContext";
import { useToday } from "@/context/TodayContext";
import type { BillOccurrence } from "@/domain/bills";
import { formatMediumDate } from "@/domain/format/dateFormat";
import { useList } from "@/hooks/useLists";

import type { BillActions } from "./useBillActions";

interface BillMenuProps extends BillOccurrence {
  onClose: (actionName: keyof BillActions | null) => void;
}

function BillMenu({ bill, dueDate, onClose }: BillMenuProps): ReactElement {
  const dateText = formatMediumDate(dueDate, useToday());
  const isListArchived = useList(bill.listId ?? undefined)?.archived === true;

  return (
    <Sheet title={bill.name} onDismiss={() => onClose(null)}>
      {isListArchived && (
        <AppText color="textSecondary">
          Its list is archived. Unarchive the list, or edit the bill to pick another.
        </AppText>
      )}
      {bill.active && !isListArchived && (
        <RowGroup>
          <Row
            icon="check"
            label="Record as paid"
            description={`For ${dateText}`}
            onPress={() => onClose("recordPayment")}
          />
          <Row
            icon="skip-forward"
            label="Skip this one"
            description="Nothing to pay, or already in your list"
            trailing={null}
            onPress={() => onClose("skipPayment")}
          />
        </RowGroup>
      )}
      <RowGroup>
        <Row icon="edit-2" label="Edit bill" onPress={() => onClose("openEditor")} />
        {!isListArchived && (
          <Row
            icon={bill.active ? "pause" : "play"}
            label={bill.active ? "Pause bill" : "Resume bill"}
            trailing={null}
            onPress={() => onClose("togglePause")}
          />
        )}
        <Row
          icon="trash-2"
          label="Delete bill"
          isDestructive
          onPress={() => onClose("confirmDelete")}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Returns a function that shows the bill's actions in a sheet and runs the chosen one. */
export function useBillMenu(occurrence: BillOccurrence, actions: BillActions): () => Promise<void> {
  const { openOverlay } = useOverlay();

  return async () => {
    const actionName = await openOverlay<keyof BillActions>((closeOverlay) => (
      <BillMenu {...occurrence} onClose={closeOverlay} />
    ));
    if (actionName) await actions[actionName]();
  };
}
