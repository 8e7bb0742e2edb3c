import * as z from "zod";

import { amountSchema, currencySchema, dateSchema, idSchema, nameSchema } from "./fields";

export const billSchema = z.object({
  id: idSchema,
  listId: idSchema.nullable(),
  name: nameSchema,
  amountMinor: amountSchema.min(1),
  currency: currencySchema,
  dueDay: z.int().min(1).max(31),
  /** Supplies the weekday of a weekly bill and the month of a yearly bill. */
  firstDueDate: dateSchema,
  repeat: z.enum(["weekly", "monthly", "yearly"]),
  active: z.boolean(),
});

export type Bill = z.infer<typeof billSchema>;
