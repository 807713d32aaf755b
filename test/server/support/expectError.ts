import { ERROR_STATUSES, type ErrorCode } from '@/core/protocol';

export function expectError(response: { status: number; body: unknown }, code: ErrorCode, field?: string) {
  expect({ status: response.status, body: response.body }).toMatchObject({
    status: ERROR_STATUSES[code],
    body: { error: { code, ...(field && { field }) } },
  });
}
