import { CancelledError } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/ApiError';
import { RepositoryClosedError } from '@/lib/records/RecordRepository';
import { provideServices, type AppServices } from '@/lib/services';
import { reportUnexpectedError } from '@/store/api';

function countReports(error: unknown) {
  const recordError = jest.fn();
  provideServices({ crashReporter: { recordError } } as unknown as AppServices);
  reportUnexpectedError(error);
  return recordError.mock.calls.length;
}

test.each([
  ['an unreachable server', new ApiError('offline')],
  ['a write after sign-out', new RepositoryClosedError()],
  ['a query that sign-out cancels', new CancelledError()],
])('%s is not reported', (_description, error) => {
  expect(countReports(error)).toBe(0);
});

test('any other error is reported', () => {
  expect(countReports(new TypeError())).toBe(1);
});
