import * as z from 'zod';

import { FACET_KEYS, FORM_IDS } from '@/content/build/publishedForms';
import {
  articleSchema,
  bandSchema,
  categorySchema,
  evidenceLevelSchema,
  evidenceSchema,
  goalTemplateSchema,
  itemSchema,
  normsSchema,
  shortSchema,
  testSchema,
  typePortraitSchema,
} from '@/core/schemas/content';

export const MAX_SCALE_KEY_LENGTH = 40;

const scaleKeySchema = z
  .string()
  .max(MAX_SCALE_KEY_LENGTH)
  .regex(/^[A-Za-z][\w-]*$/, 'must be made of letters, digits and hyphens, starting with a letter.');

const insightSourceSchema = shortSchema.pick({ title: true, body: true }).strict();

const actionSourceSchema = insightSourceSchema.extend({
  goal: z.strictObject({
    ...goalTemplateSchema.omit({ targetPerWeek: true }).shape,
    perWeek: goalTemplateSchema.shape.targetPerWeek,
  }),
  confronts: shortSchema.shape.confronts,
});

const bandFieldsSchema = z.strictObject({
  ...bandSchema.omit({ from: true, to: true }).shape,
  insight: insightSourceSchema,
  action: actionSourceSchema,
});

const scaleSourceSchema = z.strictObject({
  ...categorySchema.pick({ name: true, description: true, direction: true, group: true }).shape,
  key: scaleKeySchema,
  parts: z.array(scaleKeySchema).default([]),
  reversedParts: z.array(scaleKeySchema).default([]),
  poles: z.array(categorySchema.shape.poles.unwrap().element.strict()).length(2).optional(),
  bands: z.array(bandFieldsSchema.extend({ from: z.number() })).min(1),
});

const sharedScaleSourceSchema = scaleSourceSchema.extend({
  bands: z.array(bandFieldsSchema.extend({ fromPercentile: z.number().min(0).max(99) })).min(1),
});

export const sharedScalesSourceSchema = z.strictObject({ scales: z.array(sharedScaleSourceSchema) });

export const itemSourceSchema = z.strictObject({
  ...itemSchema.pick({ text: true, prompt: true, pole: true }).shape,
  scale: scaleKeySchema,
  reverse: z.boolean().default(false),
  pair: z.array(itemSchema.shape.pair.unwrap().element.strict()).length(2).optional(),
  support: itemSchema.shape.support.unwrap().strict().optional(),
});

const evidenceSourceSchema = z.strictObject({
  ...evidenceSchema.shape,
  level: evidenceLevelSchema,
  sources: z.array(evidenceSchema.shape.sources.element.strict()).min(1),
});

const typePortraitSourceSchema = z.strictObject({
  ...typePortraitSchema.shape,
  motifs: z.array(typePortraitSchema.shape.motifs.element.strict()).length(3),
});

export const testSourceSchema = z.strictObject({
  ...testSchema.pick({
    id: true,
    version: true,
    revision: true,
    title: true,
    icon: true,
    lead: true,
    purpose: true,
    audience: true,
    instructions: true,
    recallPeriod: true,
    prompt: true,
  }).shape,
  area: testSchema.shape.areaId,
  access: z.enum(['starter', 'free', 'premium']),
  minutes: testSchema.shape.estMinutes,
  scoring: testSchema.shape.scoringMethod,
  centred: z.boolean().default(false),
  /** `items` reproduce a questionnaire, so an editor can neither reword nor reorder them. */
  officialWording: z.boolean().default(false),
  answers: z.strictObject({
    scale: testSchema.shape.answerScale,
    labels: z.array(testSchema.shape.answerOptions.element.shape.label).default([]),
  }),
  evidence: evidenceSourceSchema,
  published: z
    .strictObject({ form: z.enum(FORM_IDS), scales: z.array(z.enum(FACET_KEYS)).min(1).optional() })
    .optional(),
  sections: z.array(testSchema.shape.sections.element.strict()).default([]),
  scales: z.array(scaleSourceSchema).default([]),
  types: z.array(typePortraitSourceSchema).default([]),
  items: z.array(itemSourceSchema).default([]),
});

export const normsSourceSchema = z.strictObject({
  ...normsSchema.pick({ sampleName: true, sampleSize: true }).shape,
  form: z.enum(FORM_IDS).optional(),
  scales: z.record(scaleKeySchema, normsSchema.omit({ sampleName: true, sampleSize: true }).strict()),
});

export const frontMatterSchema = z.strictObject({
  ...articleSchema.pick({ title: true, summary: true, motifs: true, revision: true }).shape,
  areas: articleSchema.shape.areaIds,
  types: articleSchema.shape.typeCodes.default([]),
  test: articleSchema.shape.relatedTestId,
  published: z.iso.date(),
});

export type TestSource = z.infer<typeof testSourceSchema>;
export type ScaleSource = z.infer<typeof scaleSourceSchema> | z.infer<typeof sharedScaleSourceSchema>;
export type BandSource = ScaleSource['bands'][number];
export type ShortSource = z.infer<typeof insightSourceSchema>;
export type ItemSource = z.infer<typeof itemSourceSchema>;
export type NormsSource = z.infer<typeof normsSourceSchema>;
export type ArticleSource = z.infer<typeof frontMatterSchema> & { id: string; body: string };
