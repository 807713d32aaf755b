import type { ErrorCode } from '@/core/protocol';

/** An error that is sent to the client. `field` is the dotted path of the request field at fault. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field?: string;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}
