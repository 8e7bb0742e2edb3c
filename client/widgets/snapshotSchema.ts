import * as z from "zod";

// targets/widgets/WidgetSnapshot.swift declares the same fields.

const colorSchema = z.templateLiteral(["#", z.string()]);

const colorsSchema = z.object({
  surface: colorSchema,
  surfaceVariant: colorSchema,
  textPrimary: colorSchema,
  textSecondary: colorSchema,
  accent: colorSchema,
});

const balanceSchema = z.object({
  /** The integer digits, with a currency symbol that precedes them. */
  whole: z.string(),
  fraction: z.string(),
  suffix: z.string(),
  spokenText: z.string(),
  fillRatio: z.number(),
});

const listDaySchema = z.object({
  date: z.string(),
  /** Null before the list starts. */
  balance: balanceSchema.nullable(),
  timeLeft: z.string(),
  dailyAmount: z.string().nullable(),
});

const listSnapshotSchema = z.object({
  id: z.string(),
  name: z.string(),
  imageName: z.string(),
  isArchived: z.boolean(),
  /** Empty for an archived list, and while the lock is on. */
  days: z.array(listDaySchema),
});

const quoteDaySchema = z.object({ date: z.string(), text: z.string(), attribution: z.string() });

/** Everything that the widgets show, already formatted. A widget only selects the current day. */
export const widgetSnapshotSchema = z.object({
  isLocked: z.boolean(),
  lightColors: colorsSchema,
  darkColors: colorsSchema,
  lists: z.array(listSnapshotSchema),
  quotes: z.array(quoteDaySchema),
});

export type WidgetColors = z.infer<typeof colorsSchema>;
export type Balance = z.infer<typeof balanceSchema>;
export type ListDay = z.infer<typeof listDaySchema>;
export type ListSnapshot = z.infer<typeof listSnapshotSchema>;
export type QuoteDay = z.infer<typeof quoteDaySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
