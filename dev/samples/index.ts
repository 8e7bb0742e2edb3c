import { buildEdgeCaseJournal } from "./edgeCaseJournal";
import { buildTypicalJournal } from "./typicalJournal";

export const SAMPLES = { Typical: buildTypicalJournal, "Edge cases": buildEdgeCaseJournal };

export type SampleName = keyof typeof SAMPLES;
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];
