import { json, type NextFunction, type Request, type Response } from 'express';
import type * as z from 'zod';

import { ApiError } from '@/server/http/ApiError';
import { requireSession } from '@/server/http/authentication';

export const parseSmallBody = json({ limit: '32kb' });

/** The limit fits a full batch of notes, or a guest merge of the longest attempts. */
const parseLargeJson = json({ limit: '2mb' });

/** Checks the session first, so that an anonymous caller cannot make the server parse a large body. */
export function parseLargeBody(request: Request, response: Response, next: NextFunction): void {
  requireSession(request);
  parseLargeJson(request, response, next);
}

/** Throws `invalid_request`, naming the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.infer<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError('invalid_request', message, path.join('.') || undefined);
}
