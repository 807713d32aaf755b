import * as z from 'zod';

import { ANSWER_SCALES } from '@/core/answerScales';
import { AREA_IDS } from '@/core/areas';
import { GOAL_CATEGORIES, MAX_GOAL_TITLE_LENGTH } from '@/core/goals';
import { MAX_BATCH_SIZE } from '@/core/limits';
import { MOTIF_IDS } from '@/core/motifs';
import { SUPPORT_TOPICS } from '@/core/support';
import { TYPE_CODES } from '@/core/typeCodes';

export const PACK_FORMAT_VERSION = 1;

const textSchema = z.string().min(1);
const positiveIntegerSchema = z.int().positive();

export const slugSchema = z.string().regex(/^[a-z][a-z0-9-]{0,63}$/);
export const areaIdSchema = z.enum(AREA_IDS);
export const typeCodeSchema = z.enum(TYPE_CODES);
export const motifIdSchema = z.enum(MOTIF_IDS);
export const supportTopicSchema = z.enum(SUPPORT_TOPICS);
export const evidenceLevelSchema = z.enum(['validated', 'research-based', 'reflection']);

export const evidenceSchema = z.object({
  model: textSchema,
  measures: textSchema,
  origin: textSchema,
  licence: textSchema,
  reliability: textSchema,
  sample: textSchema,
  /** Figures of the original questionnaire, which our own items do not inherit. */
  original: textSchema.optional(),
  limits: z.array(textSchema).min(1),
  sources: z.array(z.object({ citation: textSchema, url: z.url({ protocol: /^https$/ }) })).min(1),
});

export const typePortraitSchema = z.object({
  code: typeCodeSchema,
  name: textSchema,
  tagline: textSchema,
  portrait: textSchema,
  strengths: z.array(textSchema).min(1),
  blindSpots: z.array(textSchema).min(1),
  work: textSchema,
  relationships: textSchema,
  motifs: z
    .array(z.object({ motif: motifIdSchema, trait: textSchema }))
    .min(2)
    .max(4),
});

/** The part of a test that every user receives, whatever their access. */
export const testSummarySchema = z.object({
  id: slugSchema,
  areaId: areaIdSchema,
  title: textSchema,
  purpose: textSchema,
  icon: textSchema,
  itemCount: positiveIntegerSchema.max(MAX_BATCH_SIZE),
  categoryCount: positiveIntegerSchema,
  shortCount: positiveIntegerSchema,
  estMinutes: positiveIntegerSchema,
  isStarter: z.boolean(),
  isPremium: z.boolean(),
  scoringMethod: z.enum(['sum', 'mean', 'type4']),
  evidenceLevel: evidenceLevelSchema,
  /** Rises when items or scoring change. */
  version: positiveIntegerSchema,
  /** Rises with every published edit, including those that raise `version`. */
  revision: positiveIntegerSchema,
});

export const testSchema = testSummarySchema.extend({
  audience: textSchema,
  instructions: textSchema,
  recallPeriod: textSchema.optional(),
  prompt: textSchema,
  answerScale: z.enum(ANSWER_SCALES),
  /** Empty for `pair`, whose options are each item's statements. */
  answerOptions: z.array(z.object({ value: z.int(), label: textSchema })),
  lead: z.enum(['top', 'total', 'standout']),
  isCentred: z.boolean(),
  evidence: evidenceSchema,
  /** The items of the scales without norms reproduce a published questionnaire, and are not our own. */
  hasOfficialWording: z.boolean().optional(),
  sections: z.array(z.object({ firstItem: positiveIntegerSchema, title: textSchema, message: textSchema })),
  types: z.array(typePortraitSchema),
});

export const bandSchema = z.object({
  id: slugSchema,
  label: textSchema,
  /** Inclusive. */
  from: z.number(),
  /** Exclusive, except in a category's last band. */
  to: z.number(),
  meaning: textSchema,
  motifs: z.array(motifIdSchema).length(2),
  support: supportTopicSchema.optional(),
});

export const normsSchema = z.object({
  /** A plural noun phrase that follows the sample size, such as "online volunteers". */
  sampleName: textSchema,
  sampleSize: positiveIntegerSchema,
  alpha: z.number(),
  mean: z.number(),
  standardDeviation: z.number(),
  standardError: z.number(),
  /** [raw score, respondent count] pairs in ascending score order. */
  frequencies: z.array(z.tuple([z.number(), positiveIntegerSchema])),
});

export const categorySchema = z.object({
  id: textSchema,
  testId: slugSchema,
  name: textSchema,
  description: textSchema,
  direction: z.enum(['higher-better', 'higher-worse', 'neutral']),
  evidenceLevel: evidenceLevelSchema,
  minScore: z.number(),
  maxScore: z.number(),
  bands: z.array(bandSchema).min(1),
  /** The categories this one is built from; empty when it has items of its own. */
  parts: z.array(z.object({ categoryId: textSchema, reverse: z.boolean() })),
  group: textSchema.optional(),
  /** Present on the axes of a `type4` test. A tie goes to the first pole. */
  poles: z
    .array(z.object({ letter: z.string().length(1), name: textSchema }))
    .length(2)
    .optional(),
  norms: normsSchema.optional(),
});

export const itemSchema = z.object({
  id: textSchema,
  testId: slugSchema,
  categoryId: textSchema,
  text: textSchema,
  /** 1-based. */
  order: positiveIntegerSchema,
  reverse: z.boolean(),
  scale: z.enum(ANSWER_SCALES),
  prompt: textSchema.optional(),
  pole: z.string().length(1).optional(),
  pair: z
    .array(z.object({ text: textSchema, pole: z.enum(['high', 'low']) }))
    .length(2)
    .optional(),
  support: z.object({ topic: supportTopicSchema, answers: z.array(z.int()).min(1) }).optional(),
});

export const goalTemplateSchema = z.object({
  title: z.string().trim().min(1).max(MAX_GOAL_TITLE_LENGTH),
  category: z.enum(GOAL_CATEGORIES),
  targetPerWeek: z.int().min(1).max(7),
});

export const shortSchema = z.object({
  /** `${categoryId}.${bandId}.${kind}` */
  id: textSchema,
  testId: slugSchema,
  categoryId: textSchema,
  /** The band's label. */
  band: textSchema,
  bandId: slugSchema,
  kind: z.enum(['insight', 'action']),
  title: textSchema,
  body: textSchema,
  order: positiveIntegerSchema,
  /** Present on every action. */
  goal: goalTemplateSchema.optional(),
  /** Advises raising something with a partner, so a `partner-fear` flag withholds it. */
  confronts: z.boolean().optional(),
});

export const testPackSchema = z.object({
  format: z.literal(PACK_FORMAT_VERSION),
  test: testSchema,
  categories: z.array(categorySchema).min(1),
  /** Sorted by `order`. */
  items: z.array(itemSchema).min(1),
  shorts: z.array(shortSchema),
});

export const articleSchema = z.object({
  id: slugSchema,
  title: textSchema,
  summary: textSchema,
  body: textSchema,
  areaIds: z.array(areaIdSchema).min(1),
  typeCodes: z.array(typeCodeSchema),
  relatedTestId: slugSchema,
  motifs: z.array(motifIdSchema).length(2),
  readingMinutes: positiveIntegerSchema,
  publishedAt: z.iso.datetime(),
  revision: positiveIntegerSchema,
});

export const catalogueSchema = z.object({
  format: z.literal(PACK_FORMAT_VERSION),
  tests: z.array(testSummarySchema).min(1),
});

export const articlePackSchema = z.object({
  format: z.literal(PACK_FORMAT_VERSION),
  articles: z.array(articleSchema),
});

export type EvidenceLevel = z.infer<typeof evidenceLevelSchema>;
export type TypePortrait = z.infer<typeof typePortraitSchema>;
export type TestSummary = z.infer<typeof testSummarySchema>;
export type Test = z.infer<typeof testSchema>;
export type Band = z.infer<typeof bandSchema>;
export type Norms = z.infer<typeof normsSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Item = z.infer<typeof itemSchema>;
export type GoalTemplate = z.infer<typeof goalTemplateSchema>;
export type Short = z.infer<typeof shortSchema>;
export type TestPack = z.infer<typeof testPackSchema>;
export type Article = z.infer<typeof articleSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
export type ArticlePack = z.infer<typeof articlePackSchema>;
