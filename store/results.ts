import { useMemo } from 'react';

import { sortNewestFirst } from '@/core/results';
import type { Result } from '@/core/schemas/records';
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
