/**
 * The format of the bundled content. Tests parse the JSON files with these schemas. The app imports
 * only the types, so nothing is validated at runtime.
 */
import * as z from "zod";

import { percentSchema } from "@/domain/schemas/fields";
import { ILLUSTRATION_NAMES } from "@/illustrations/catalog";
import { GRADIENT_NAMES } from "@/illustrations/palette";

import { TOPICS } from "./topics";

const slugSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);
const illustrationSchema = z.enum(ILLUSTRATION_NAMES);

/** An amount without a currency: 250 equals the money token `{2.50}`. */
const hundredthsSchema = z.int().min(0);

/** Text that is displayed as written. */
const plainTextSchema = z.string().regex(/^[^{}*]+$/, "Expected no money token or accent span");

const tokenizedTextSchema = z
  .string()
  .regex(/^([^{}]|\{\d+(\.\d\d)?\})+$/, "Expected money tokens of the form {3} or {2.50}")
  .refine(
    (text) => !/\p{Sc}|\b(dollar|cent|pound|euro)s?\b/iu.test(text),
    "Expected a money token instead of a currency sign or name",
  );

/** Text that may contain money tokens. */
const bodyTextSchema = tokenizedTextSchema.regex(/^[^*]+$/, "Expected no accent span");

/** Text that may contain money tokens and has exactly one accent span between asterisks. */
const headlineSchema = tokenizedTextSchema.regex(
  /^[^*]*\*[^*]+\*[^*]*$/,
  "Expected exactly one *accent span*",
);

const pictureSchema = z
  .strictObject({
    /** The accessibility label of the whole picture. */
    description: bodyTextSchema,
    /** Between the items, `versus` draws "vs", `sequence` arrows, and `sum` "+" and then "=". */
    layout: z.enum(["row", "versus", "sequence", "sum"]),
    items: z
      .array(
        z.strictObject({
          illustration: illustrationSchema,
          label: bodyTextSchema.max(14).optional(),
        }),
      )
      .min(1)
      .max(3),
  })
  .refine(({ layout, items }) => layout !== "versus" || items.length === 2, "versus needs 2 items")
  .refine(({ layout, items }) => layout !== "sum" || items.length === 3, "sum needs 3 items")
  .refine(
    ({ layout, items }) => layout !== "sequence" || items.length > 1,
    "sequence needs 2 or 3 items",
  );

const exampleRowSchema = z
  .strictObject({
    label: bodyTextSchema,
    /** The displayed expression that yields `value`, such as "3 × {2.50}". A test evaluates it. */
    calculation: bodyTextSchema.optional(),
    value: bodyTextSchema,
    /** Emphasizes the row as a result. */
    isTotal: z.boolean().optional(),
  })
  .refine((row) => !row.isTotal || row.calculation !== undefined, "isTotal needs a calculation");

const exampleSchema = z.strictObject({
  title: bodyTextSchema,
  rows: z.array(exampleRowSchema).min(2).max(6),
});

const pageSchema = z.strictObject({
  heading: headlineSchema.max(70),
  paragraphs: z.array(bodyTextSchema).min(1),
  picture: pictureSchema,
  example: exampleSchema.optional(),
  /** The mascot's aside. */
  remark: bodyTextSchema.max(120).optional(),
});

const activityTextShape = { heading: headlineSchema.max(70), prompt: bodyTextSchema };

const habitCostActivitySchema = z.strictObject({
  kind: z.literal("habitCost"),
  ...activityTextShape,
  priceHundredths: hundredthsSchema.positive(),
  timesPerWeek: z.int().positive(),
});

const unitPriceOptionSchema = z.strictObject({
  label: plainTextSchema.max(20),
  priceHundredths: hundredthsSchema.positive(),
  quantity: z.int().positive(),
});

const unitPriceActivitySchema = z.strictObject({
  kind: z.literal("unitPrice"),
  ...activityTextShape,
  /** A singular noun that follows "per" and forms its plural with "s". */
  unitName: plainTextSchema,
  options: z.array(unitPriceOptionSchema).length(2),
});

const weeksToGoalActivitySchema = z.strictObject({
  kind: z.literal("weeksToGoal"),
  ...activityTextShape,
  targetHundredths: hundredthsSchema.positive(),
  weeklyHundredths: hundredthsSchema.positive(),
});

const sortItemsActivitySchema = z.strictObject({
  kind: z.literal("sortItems"),
  ...activityTextShape,
  categories: z.strictObject({ first: plainTextSchema.max(14), second: plainTextSchema.max(14) }),
  items: z
    .array(
      z.strictObject({
        text: bodyTextSchema,
        /** A key of `categories`, or `either` when both answers are accepted. */
        expectedCategory: z.enum(["first", "second", "either"]),
        explanation: bodyTextSchema,
      }),
    )
    .min(4)
    .max(8),
});

const hourlyPayActivitySchema = z.strictObject({
  kind: z.literal("hourlyPay"),
  ...activityTextShape,
  payHundredths: hundredthsSchema.positive(),
  costsHundredths: hundredthsSchema,
  hours: z.int().positive(),
});

const splitPlanActivitySchema = z
  .strictObject({
    kind: z.literal("splitPlan"),
    ...activityTextShape,
    amountHundredths: hundredthsSchema.positive(),
    essentialsPercent: percentSchema,
    funPercent: percentSchema,
    laterPercent: percentSchema,
  })
  .refine(
    (plan) => plan.essentialsPercent + plan.funPercent + plan.laterPercent === 100,
    "essentialsPercent, funPercent and laterPercent must total 100",
  );

const activitySchema = z.discriminatedUnion("kind", [
  habitCostActivitySchema,
  unitPriceActivitySchema,
  weeksToGoalActivitySchema,
  sortItemsActivitySchema,
  hourlyPayActivitySchema,
  splitPlanActivitySchema,
]);

const questionOptionSchema = z.strictObject({
  text: bodyTextSchema,
  explanation: bodyTextSchema.refine(
    (text) => !/^(correct|right|yes|no|not quite|wrong)[.,!:]/i.test(text),
    "explanation must not start with a verdict, which the screen adds",
  ),
  isCorrect: z.boolean(),
});

const questionSchema = z.strictObject({
  /** Unique within one guide or lesson. Saved answers use it as their key. */
  id: slugSchema,
  prompt: headlineSchema.max(120),
  options: z
    .array(questionOptionSchema)
    .min(3)
    .max(4)
    .refine(
      (options) => options.filter((option) => option.isCorrect).length === 1,
      "Expected exactly one option with isCorrect",
    ),
});

const tryItSchema = z.strictObject({
  action: z.enum([
    "addPurchase",
    "addTopUp",
    "addNote",
    "checkPurchase",
    "openJars",
    "openHistory",
    "openInsights",
    "openCalendar",
    "editList",
    "matchWallet",
    "createGoal",
  ]),
  /** The button text. */
  label: plainTextSchema.max(24),
  description: bodyTextSchema,
});

const contentSchema = z.strictObject({
  /** The file name without its extension. Saved progress uses it as its key. */
  id: slugSchema,
  topic: z.enum(TOPICS),
  title: plainTextSchema.max(30),
  summary: plainTextSchema.max(120),
  cover: z.strictObject({ illustration: illustrationSchema, gradient: z.enum(GRADIENT_NAMES) }),
  pages: z.array(pageSchema),
  activity: activitySchema,
  questions: z.array(questionSchema),
  tryIt: tryItSchema,
  sourceLinks: z.array(z.url()),
});

export const guideSchema = contentSchema.extend({
  pages: contentSchema.shape.pages.min(3).max(5),
  questions: contentSchema.shape.questions.min(2).max(3),
  sourceLinks: contentSchema.shape.sourceLinks.length(0),
});

export const lessonSchema = contentSchema.extend({
  pages: contentSchema.shape.pages.min(5),
  questions: contentSchema.shape.questions.min(3).max(5),
  sourceLinks: contentSchema.shape.sourceLinks.min(1),
});

export const quoteSchema = z.strictObject({
  id: slugSchema,
  text: plainTextSchema,
  author: plainTextSchema,
  source: plainTextSchema,
  year: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
  translator: plainTextSchema.nullable(),
  sourceUrl: z.url(),
});

/** A guide or a lesson. */
export type Content = z.infer<typeof contentSchema>;
export type Page = z.infer<typeof pageSchema>;
export type Picture = z.infer<typeof pictureSchema>;
export type Example = z.infer<typeof exampleSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type Question = z.infer<typeof questionSchema>;
export type TryIt = z.infer<typeof tryItSchema>;
