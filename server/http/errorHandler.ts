import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';

import { ERROR_STATUSES, type ErrorBody } from '@/core/protocol';
import { ApiError } from '@/server/http/ApiError';

/** Express and its middleware mark the errors that a client caused with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  switch (clientErrorSchema.safeParse(error).data?.status) {
    case undefined:
      return new ApiError('internal_error', 'the server failed to handle the request');
    case ERROR_STATUSES.not_found:
      return new ApiError('not_found', 'no such file');
    case ERROR_STATUSES.payload_too_large:
      return new ApiError('payload_too_large', 'the request body exceeds the size limit');
    default:
      return new ApiError('invalid_request', 'the request URL or JSON body is malformed');
  }
}

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'no such route');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, field } = toApiError(error);
    if (code === 'internal_error') logger.error({ err: error }, 'request failed');
    response.status(ERROR_STATUSES[code]).json({ error: { code, message, field } } satisfies ErrorBody);
  };
}
