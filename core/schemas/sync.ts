import * as z from 'zod';

import { MAX_BATCH_SIZE, MAX_MERGE_ATTEMPT_COUNT } from '@/core/limits';
import {
  aiNoteSchema,
  answerSchema,
  attemptWithAnswersSchema,
  checkInSchema,
  goalSchema,
  resultSchema,
  resultVisualSchema,
  shortProgressSchema,
} from '@/core/schemas/records';

function createBatchSchema<T extends z.ZodType>(recordSchema: T): z.ZodArray<T> {
  return z.array(recordSchema).max(MAX_BATCH_SIZE);
}

export const putAnswersSchema = z.object({ answers: createBatchSchema(answerSchema) });
export const putGoalsSchema = z.object({ goals: createBatchSchema(goalSchema) });
export const putCheckInsSchema = z.object({ checkIns: createBatchSchema(checkInSchema) });
export const putShortProgressSchema = z.object({ shortProgress: createBatchSchema(shortProgressSchema) });
export const putNotesSchema = z.object({ notes: createBatchSchema(aiNoteSchema) });
export const putResultVisualsSchema = z.object({ visuals: createBatchSchema(resultVisualSchema) });

export const guestMergeSchema = z.object({
  attempts: z.array(attemptWithAnswersSchema).max(MAX_MERGE_ATTEMPT_COUNT),
});

export const pullQuerySchema = z.object({ cursor: z.coerce.number().int().nonnegative().default(0) });

/** The records changed since a cursor. An attempt always comes with all of its answers. */
export const pullResponseSchema = z.object({
  attempts: z.array(attemptWithAnswersSchema),
  results: z.array(resultSchema),
  goals: z.array(goalSchema),
  checkIns: z.array(checkInSchema),
  shortProgress: z.array(shortProgressSchema),
  notes: z.array(aiNoteSchema),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
});

export type PullResponse = z.infer<typeof pullResponseSchema>;
