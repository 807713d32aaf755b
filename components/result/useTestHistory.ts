import { useMemo } from 'react';

import type { Result } from '@/core/schemas/records';
import { useResults } from '@/store/results';

/** The results of one test, newest first. */
export function useTestHistory(testId: string): Result[] {
  const results = useResults();
  return useMemo(() => results.filter((result) => result.testId === testId), [results, testId]);
}
