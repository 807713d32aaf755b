/** Response header with the server's clock, in milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The time of an account's latest change: as stored, in a write's response, or as last seen, in a request. */
export const LAST_CHANGE_HEADER = 'x-last-change';

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_reset_code: 400,
  invalid_purchase: 400,
  invalid_credentials: 401,
  session_expired: 401,
  account_deleted: 401,
  premium_required: 403,
  not_found: 404,
  email_in_use: 409,
  purchase_in_use: 409,
  clock_skew: 409,
  server_restored: 409,
  payload_too_large: 413,
  rate_limited: 429,
  daily_note_limit: 429,
  internal_error: 500,
  generation_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    /** Dotted path of the invalid request field, such as "goals.2.title". */
    field?: string;
  };
}
