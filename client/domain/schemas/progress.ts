import * as z from "zod";

import { timestampSchema } from "./fields";

const slugSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const progressSchema = z.object({
  contentId: slugSchema,
  kind: z.enum(["lesson", "guide"]),
  pagesSeen: z.int().min(0).max(100),
  /** The selected option index by question id. */
  answers: z.record(slugSchema, z.int().min(0).max(9)),
  completed: z.boolean(),
  updatedAt: timestampSchema,
});

export type ContentProgress = z.infer<typeof progressSchema>;
