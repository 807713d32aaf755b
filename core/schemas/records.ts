import * as z from 'zod';

import { GOAL_STATUSES } from '@/core/goals';
import { MAX_BATCH_SIZE, MAX_DATE_TIME_LENGTH, MAX_NOTE_LENGTH } from '@/core/limits';
import {
  areaIdSchema,
  goalTemplateSchema,
  motifIdSchema,
  slugSchema,
  supportTopicSchema,
  typeCodeSchema,
} from '@/core/schemas/content';

export const recordIdSchema = z.string().regex(/^[\w.-]{1,160}$/);
const dateTimeSchema = z.iso.datetime().max(MAX_DATE_TIME_LENGTH);

/** Milliseconds since the epoch on the server-corrected clock. The write with the higher stamp wins. */
const stampSchema = z.int().nonnegative();

export const userSchema = z.object({
  /** A UUID, which also binds store purchases to the account. */
  id: z.uuid(),
  email: z.string(),
  displayName: z.string().optional(),
  createdAt: dateTimeSchema,
  isPremium: z.boolean(),
  premiumExpiresAt: dateTimeSchema.optional(),
  locale: z.string(),
});

export const attemptSchema = z.object({
  id: recordIdSchema.max(100),
  testId: slugSchema,
  testVersion: z.int().positive(),
  status: z.enum(['in_progress', 'completed', 'abandoned']),
  startedAt: dateTimeSchema,
  completedAt: dateTimeSchema.optional(),
  stamp: stampSchema,
});

export const answerSchema = z.object({
  attemptId: recordIdSchema,
  itemId: recordIdSchema,
  value: z.int(),
  /** Also the answer's stamp. */
  answeredAt: dateTimeSchema,
});

export const attemptWithAnswersSchema = z.object({
  attempt: attemptSchema,
  answers: z.array(answerSchema).max(MAX_BATCH_SIZE),
});

/** Carries its category's name and range, so that it can be shown after the test changes. */
export const scoreSchema = z.object({
  categoryId: recordIdSchema,
  name: z.string(),
  raw: z.number(),
  minScore: z.number(),
  maxScore: z.number(),
  /** Position between `minScore` and `maxScore`, 0–100. Not a percentile. */
  pct: z.number(),
  /** The band's label. */
  band: z.string(),
  bandId: slugSchema,
  percentile: z.number().optional(),
});

/** A band label (or a type's trait) with the pack data that a scene is composed from. */
export const sceneCueSchema = z.object({
  label: z.string(),
  motifs: z.array(motifIdSchema).min(1),
  isDifficult: z.boolean(),
});

export const visualSchema = z.object({
  /** Relative to the API origin. */
  visualUrl: z.string().regex(/^\/visuals\/[\w-]{16,64}\.webp$/),
  isAiGenerated: z.boolean(),
});

/** Immutable except for its visual, which `stamp` orders. */
export const resultSchema = visualSchema.partial().extend({
  id: recordIdSchema,
  attemptId: recordIdSchema,
  testId: slugSchema,
  testVersion: z.int().positive(),
  testTitle: z.string(),
  areaId: areaIdSchema,
  headline: z.string(),
  scores: z.array(scoreSchema),
  typeCode: typeCodeSchema.optional(),
  /** Keys of the tied axes, such as "EI". */
  balanced: z.array(z.string()).optional(),
  supportFlags: z.array(z.object({ topic: supportTopicSchema, categoryId: recordIdSchema })),
  responsePattern: z.enum(['uniform', 'rushed']).optional(),
  sceneCues: z.array(sceneCueSchema),
  createdAt: dateTimeSchema,
  stamp: stampSchema,
});

export const resultVisualSchema = visualSchema.extend({ resultId: recordIdSchema, stamp: stampSchema });

export const shortProgressSchema = z.object({
  shortId: recordIdSchema,
  resultId: recordIdSchema,
  /** Also the record's stamp. */
  completedAt: dateTimeSchema,
});

/** The fields that the Goal Editor edits. */
export const goalFieldsSchema = goalTemplateSchema.extend({
  sourceResultId: recordIdSchema.optional(),
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  reminderDays: z.array(z.int().min(1).max(7)).max(7),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  status: z.enum(GOAL_STATUSES),
});

export const goalSchema = goalFieldsSchema.extend({
  id: recordIdSchema,
  sourceShortId: recordIdSchema.optional(),
  createdAt: dateTimeSchema,
  stamp: stampSchema,
  deleted: z.boolean().default(false),
});

export const checkInSchema = z.object({
  goalId: recordIdSchema,
  /** The local calendar date on which the person acted. */
  date: z.iso.date(),
  done: z.boolean(),
  stamp: stampSchema,
});

export const aiNoteSchema = z.object({
  id: recordIdSchema,
  areaId: areaIdSchema,
  resultIds: z.array(recordIdSchema).max(50),
  text: z.string().max(MAX_NOTE_LENGTH),
  isAiGenerated: z.boolean(),
  createdAt: dateTimeSchema,
  saved: z.boolean(),
  stamp: stampSchema,
  deleted: z.boolean().default(false),
});

/** Records carry no owner in requests or on the device: the session, or the storage namespace, supplies it. */
export type Owned<T> = T & { userId: string };

export type User = z.infer<typeof userSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type AttemptWithAnswers = z.infer<typeof attemptWithAnswersSchema>;
export type Score = z.infer<typeof scoreSchema>;
export type SceneCue = z.infer<typeof sceneCueSchema>;
export type Visual = z.infer<typeof visualSchema>;
export type Result = z.infer<typeof resultSchema>;
export type ResultVisual = z.infer<typeof resultVisualSchema>;
export type ShortProgress = z.infer<typeof shortProgressSchema>;
export type GoalFields = z.infer<typeof goalFieldsSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type AiNote = z.infer<typeof aiNoteSchema>;
