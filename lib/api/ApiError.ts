import type { ErrorCode } from '@/core/protocol';

/** `offline` covers every case in which no reply came from the Tarn server. */
export type ApiErrorCode = ErrorCode | 'offline';

/** Replaces axios's error, which carries the request body and the session token. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly serverTime?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
