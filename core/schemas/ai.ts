import * as z from 'zod';

import { MAX_BAND_LABEL_COUNT, MAX_NOTE_LENGTH } from '@/core/limits';
import { areaIdSchema, typeCodeSchema } from '@/core/schemas/content';

/** The body of POST /ai/note and POST /ai/visual. Strict, so that no other data can reach a model. */
export const aiRequestSchema = z.strictObject({
  area: areaIdSchema,
  /** Most prominent first. */
  bandLabels: z.array(z.string().min(1).max(80)).min(1).max(MAX_BAND_LABEL_COUNT),
  typeCode: typeCodeSchema.optional(),
});

export const noteResponseSchema = z.object({
  text: z.string().min(1).max(MAX_NOTE_LENGTH),
  isAiGenerated: z.boolean(),
});

export type AiRequest = z.infer<typeof aiRequestSchema>;
export type NoteResponse = z.infer<typeof noteResponseSchema>;
