import * as z from "zod";

import { billSchema } from "./bill";
import { entrySchema } from "./entry";
import { contributionSchema, goalSchema } from "./goal";
import { jarSchema } from "./jar";
import { listSchema } from "./list";
import { progressSchema } from "./progress";
import { preferencesSchema } from "./settings";

/** All user data as flat collections: the payload of a backup and the input of a restore. */
export const journalSchema = z.object({
  lists: z.array(listSchema),
  // Validating entries is most of a launch. Without `new Function`, `compile` returns its argument.
  entries: z.compile(z.array(entrySchema)),
  jars: z.array(jarSchema),
  goals: z.array(goalSchema),
  contributions: z.array(contributionSchema),
  bills: z.array(billSchema),
  progress: z.array(progressSchema),
  preferences: preferencesSchema,
});

export type Journal = z.infer<typeof journalSchema>;
