import * as z from "zod";

import { sumValues } from "../arithmetic";
import { MAX_PHOTOS_PER_ENTRY } from "../limits";
import {
  amountSchema,
  dateSchema,
  idSchema,
  noteSchema,
  photoRefSchema,
  referenceSchema,
  timestampSchema,
} from "./fields";

export const ENTRY_TYPES = ["purchase", "topup", "note", "transfer"] as const;
export const PARTS = ["essentials", "fun", "later"] as const;

const allocationSchema = z.object({ jarId: referenceSchema, amountMinor: amountSchema });

const entryFieldsSchema = z.object({
  id: idSchema,
  listId: referenceSchema,
  type: z.enum(ENTRY_TYPES),
  amountMinor: amountSchema,
  date: dateSchema,
  part: z.enum(PARTS).nullable(),
  jarId: referenceSchema.nullable(),
  fromJarId: referenceSchema.nullable(),
  toJarId: referenceSchema.nullable(),
  /** Unsigned shares of `amountMinor`, fixed at save time. Mutually exclusive with `jarId`. */
  allocations: z.array(allocationSchema).nullable(),
  /** An adjustment changes the remaining amount and never counts as spending. */
  isAdjustment: z.boolean(),
  billId: referenceSchema.nullable(),
  billDueDate: dateSchema.nullable(),
  note: noteSchema,
  photoRefs: z.array(photoRefSchema).max(MAX_PHOTOS_PER_ENTRY),
  createdAt: timestampSchema,
});

export type Entry = z.infer<typeof entryFieldsSchema>;
export type Allocation = z.infer<typeof allocationSchema>;
export type EntryType = (typeof ENTRY_TYPES)[number];
export type Part = (typeof PARTS)[number];

function hasValidJarFields({ type, jarId, fromJarId, toJarId, allocations }: Entry): boolean {
  if (type === "transfer") {
    return (
      fromJarId !== null &&
      toJarId !== null &&
      fromJarId !== toJarId &&
      jarId === null &&
      allocations === null
    );
  }
  return fromJarId === null && toJarId === null && (jarId === null || allocations === null);
}

function hasBalancedAllocations({ allocations, amountMinor }: Entry): boolean {
  return (
    allocations === null ||
    sumValues(allocations.map((allocation) => allocation.amountMinor)) === amountMinor
  );
}

export const entrySchema = entryFieldsSchema
  .refine((entry) => (entry.type === "note") === (entry.amountMinor === 0), {
    path: ["amountMinor"],
    error: "amountMinor must be 0 for a note and positive for other types",
  })
  .refine(hasValidJarFields, {
    path: ["jarId"],
    error: "A transfer requires two different jars; other types allow jarId or allocations",
  })
  .refine(hasBalancedAllocations, {
    path: ["allocations"],
    error: "allocations must total amountMinor",
  });
