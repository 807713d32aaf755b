import type { Logger } from 'pino';

import { ApiError } from '@/server/http/ApiError';

/** Logs the cause and hides it from the app, where a model server's 401 or 429 would mean something else. */
export function rejectGeneration(error: unknown, subject: 'visual' | 'note', logger: Logger): never {
  logger.warn({ err: error }, `${subject} generation failed`);
  throw new ApiError('generation_failed', `the ${subject} could not be generated`);
}
