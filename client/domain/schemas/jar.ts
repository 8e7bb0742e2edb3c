import * as z from "zod";

import { idSchema, nameSchema, percentSchema } from "./fields";

export const jarSchema = z.object({
  id: idSchema,
  listId: idSchema,
  name: nameSchema,
  targetPercent: percentSchema,
  order: z.int().min(0).max(4),
});

export type Jar = z.infer<typeof jarSchema>;
