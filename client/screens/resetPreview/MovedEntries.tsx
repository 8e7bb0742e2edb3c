import { useState, type ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { EntryRow } from "@/components/EntryRow";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { SectionLabel } from "@/components/SectionLabel";
import { useToday } from "@/context/TodayContext";
import { formatMediumDate } from "@/domain/format/dateFormat";
import { getPeriodLabels } from "@/domain/format/scheduleText";
import { formatCount } from "@/domain/format/text";
import type { ResetPreview } from "@/domain/resetPreview";
import type { Entry } from "@/domain/schemas/entry";

interface EntryGroupProps {
  entries: readonly Entry[];
  destination: string;
  currency: string;
}

const PAGE_SIZE = 20;

function EntryGroup({ entries, destination, currency }: EntryGroupProps): ReactElement | null {
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel>
        {formatCount(entries.length, "entry moves", "entries move")} {destination}
      </SectionLabel>
      <RowGroup>
        {entries.slice(0, visibleCount).map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            currency={currency}
            details={`Still dated ${formatMediumDate(entry.date, today)}`}
          />
        ))}
        {entries.length > visibleCount && (
          <Row label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </RowGroup>
    </>
  );
}

export function MovedEntries({
  preview,
  currency,
}: {
  preview: ResetPreview;
  currency: string;
}): ReactElement {
  const { outgoingEntries, incomingEntries } = preview;
  const { current } = getPeriodLabels(preview.after.settings.interval);

  if (outgoingEntries.length + incomingEntries.length === 0) {
    return (
      <Notice
        tone="info"
        message={`No entries move in or out of ${current}. Their dates never change.`}
      />
    );
  }
  return (
    <>
      <EntryGroup entries={outgoingEntries} destination={`out of ${current}`} currency={currency} />
      <EntryGroup entries={incomingEntries} destination={`into ${current}`} currency={currency} />
    </>
  );
}
