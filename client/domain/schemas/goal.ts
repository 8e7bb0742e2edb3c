import * as z from "zod";

import { MAX_AMOUNT_MINOR } from "../limits";
import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from "./fields";

export const goalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  targetMinor: amountSchema.min(1),
  currency: currencySchema,
  coverRef: z.string().min(1).max(80),
  deadline: dateSchema.nullable(),
  createdAt: timestampSchema,
});

export const contributionSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  /** Negative for a withdrawal. */
  amountMinor: z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  date: dateSchema,
  note: noteSchema,
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalContribution = z.infer<typeof contributionSchema>;
