import type { IsoDate } from "@/domain/dates";

import { buildEdgeCaseJournal } from "./edgeCaseJournal";
import { generateJournal } from "./generator/generateJournal";
import { buildTypicalJournal } from "./typicalJournal";

export const SAMPLES = {
  Typical: buildTypicalJournal,
  "Edge cases": buildEdgeCaseJournal,
  "Ten years": (today: IsoDate) => generateJournal(today, { seed: 1, entryCount: 10_000 }),
};

export type SampleName = keyof typeof SAMPLES;
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];
