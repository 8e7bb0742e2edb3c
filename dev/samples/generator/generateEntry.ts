import { allocateByPlan } from "@/domain/allocations";
import type { IsoDate } from "@/domain/dates";
import { createEntry } from "@/domain/entries";
import { PARTS, type Entry } from "@/domain/schemas/entry";
import type { Jar } from "@/domain/schemas/jar";

import { TOP_UP_NOTES } from "./notes";
import type { SeededRandom } from "./SeededRandom";

/** Returns a purchase nine times in ten, otherwise a top-up, a note or a transfer. */
export function generateEntry(
  random: SeededRandom,
  { listId, date, note }: { listId: string; date: IsoDate; note: string },
  jars: readonly Jar[],
): Entry {
  const hasJars = jars.length > 0;
  const amountMinor = random.generateInteger(50, 650);
  const time = [22, 59, 59].map((max) => random.generateInteger(10, max)).join(":");
  const createdAt = `${date}T${time}.000Z`;
  const fields = { id: random.generateId(), listId, date, amountMinor, createdAt };
  const percentile = random.generateInteger(1, 100);

  if (percentile <= 6) {
    const allocations = hasJars ? allocateByPlan(amountMinor, jars) : null;
    const topUpNote = random.pickElement(TOP_UP_NOTES);
    return createEntry({ ...fields, type: "topup", note: topUpNote, allocations });
  }
  if (percentile <= 8 && note !== "") {
    return createEntry({ ...fields, type: "note", amountMinor: 0, note });
  }
  if (percentile <= 10 && hasJars) {
    return createEntry({ ...fields, type: "transfer", fromJarId: jars[0].id, toJarId: jars[1].id });
  }
  return createEntry({
    ...fields,
    type: "purchase",
    note,
    part: random.pickElement([...PARTS, null]),
    jarId: pickJarId(random, jars),
  });
}

/** Picks in proportion to `targetPercent`, so that no jar's balance drifts far from the others. */
function pickJarId(random: SeededRandom, jars: readonly Jar[]): string | null {
  let percentile = random.generateInteger(1, 100);
  for (const jar of jars) {
    percentile -= jar.targetPercent;
    if (percentile <= 0) return jar.id;
  }
  return null;
}
