import { useMemo } from 'react';

import { getCurrentFlags, sortNewestFirst } from '@/core/results';
import type { Result } from '@/core/schemas/records';
import type { SupportFlag } from '@/core/support';
import { useRecordStore, useRecordTable } from '@/store/useRecordStore';

/** Newest first. */
export function useResults(): Result[] {
  const resultTable = useRecordTable('results');
  return useMemo(() => sortNewestFirst(Object.values(resultTable)), [resultTable]);
}

export function useResult(resultId: string | undefined): Result | undefined {
  return useRecordStore(({ results }) =>
    resultId && Object.hasOwn(results, resultId) ? results[resultId] : undefined,
  );
}

export function useCurrentFlags(): SupportFlag[] {
  const results = useResults();
  return useMemo(() => getCurrentFlags(results), [results]);
}
