import * as z from "zod";

import { dateSchema, idSchema, timestampSchema, weekdaySchema } from "./fields";

export const THEME_NAMES = ["peach", "mint", "cocoa", "midnight"] as const;

/** Settings that a backup carries to another device. */
export const preferencesSchema = z.object({
  theme: z.enum(THEME_NAMES),
  followsSystemTheme: z.boolean(),
  pinnedListId: idSchema.nullable(),
  /** `HH:mm`, or null while reminders are off. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  reminderDays: z.array(weekdaySchema).max(7),
});

/** `preferencesSchema` plus the fields that belong to one device and stay out of backups. */
export const settingsSchema = preferencesSchema.extend({
  onboardingCompleted: z.boolean(),
  lockEnabled: z.boolean(),
  plusActive: z.boolean(),
  plusExpiresAt: timestampSchema.nullable(),
  /** Distinguishes "Plus ended" from "never subscribed". */
  hasHadPlus: z.boolean(),
  lastBackupDate: dateSchema.nullable(),
});

export type ThemeName = (typeof THEME_NAMES)[number];
export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: "peach",
  followsSystemTheme: true,
  pinnedListId: null,
  reminderTime: null,
  reminderDays: [0, 1, 2, 3, 4, 5, 6],
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  onboardingCompleted: false,
  lockEnabled: false,
  plusActive: false,
  plusExpiresAt: null,
  hasHadPlus: false,
  lastBackupDate: null,
};
