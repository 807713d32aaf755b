import { getApiErrorCode } from '@/lib/api/ApiError';

const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Copies the error's name, API code and stack frames only. A parser's message can quote a stored record,
 * and an axios error's properties hold the request body and the session token.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redacted = new Error([error.name, getApiErrorCode(error)].filter(Boolean).join(': '));
  redacted.stack = [redacted.message, ...stackLines.filter((line) => STACK_FRAME_PATTERN.test(line))].join(
    '\n',
  );
  return redacted;
}
