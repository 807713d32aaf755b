import { json } from 'express';
import type * as z from 'zod';

import { ApiError } from '@/server/http/ApiError';

/** The limit fits a full batch of notes, or a guest merge of the longest attempts. */
export const parseJsonBody = json({ limit: '2mb' });

/** Throws `invalid_request`, naming the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.infer<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError('invalid_request', message, path.join('.') || undefined);
}
