import * as z from "zod";

import { MAX_CUSTOM_DAYS, MAX_RESET_MONTH_DAY } from "../limits";
import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  percentSchema,
  timestampSchema,
  weekdaySchema,
} from "./fields";

const listSettingsSchema = z.object({
  interval: z.enum(["daily", "weekly", "fortnightly", "monthly", "yearly", "custom"]),
  customDays: z.int().min(1).max(MAX_CUSTOM_DAYS).nullable(),
  resetWeekday: weekdaySchema.nullable(),
  resetMonthDay: z.int().min(1).max(MAX_RESET_MONTH_DAY).nullable(),
  allowanceMinor: amountSchema,
  splitEssentialsMinor: amountSchema,
  splitFunMinor: amountSchema,
  splitLaterMinor: amountSchema,
  carryOver: z.boolean(),
});

export const listSchema = listSettingsSchema.extend({
  id: idSchema,
  name: nameSchema,
  coverType: z.enum(["illustration", "photo"]),
  /** A cover name or a photo file name, according to `coverType`. */
  coverRef: z.string().min(1).max(80),
  currency: currencySchema,
  startDate: dateSchema,
  coverageNote: noteSchema,
  /** Superseded settings, in strictly increasing `endDate` order. */
  settingsHistory: z.array(listSettingsSchema.extend({ endDate: dateSchema })),
  jarPlan: z.enum(["none", "three", "five"]),
  /** Superseded jar plans. `percentByJarId` is null for a range without a plan. */
  jarPlanHistory: z.array(
    z.object({ endDate: dateSchema, percentByJarId: z.record(idSchema, percentSchema).nullable() }),
  ),
  archived: z.boolean(),
  archivedDate: dateSchema.nullable(),
  createdAt: timestampSchema,
});

export type MoneyList = z.infer<typeof listSchema>;
export type ListSettings = z.infer<typeof listSettingsSchema>;
export type Interval = ListSettings["interval"];
export type JarPlan = MoneyList["jarPlan"];
