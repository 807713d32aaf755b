import { useMemo } from 'react';

import { getAccess } from '@/components/library/testAccess';
import type { Access } from '@/core/access';
import { countAnswers } from '@/core/attempts';
import { getCompletedTestIds } from '@/core/library';
import type { TestSummary } from '@/core/schemas/content';
import { useAttemptStates } from '@/store/attempts';
import { useRecordTable } from '@/store/useRecordStore';
import { useTier } from '@/store/useSessionStore';

export interface TestStatus {
  access: Access;
  isDone: boolean;
  /** Present while an attempt can be resumed. */
  answeredCount?: number;
}

/** Returns a lookup of each test's status for the current person. */
export function useTestStatuses(): (test: TestSummary) => TestStatus {
  const tier = useTier();
  const results = useRecordTable('results');
  const getAttemptState = useAttemptStates();

  return useMemo(() => {
    const completedTestIds = getCompletedTestIds(Object.values(results));
    return (test) => {
      const attemptState = getAttemptState(test);
      return {
        access: getAccess(test, tier, attemptState),
        isDone: completedTestIds.has(test.id),
        answeredCount: attemptState.kind === 'resume' ? countAnswers(attemptState.attempt) : undefined,
      };
    };
  }, [tier, results, getAttemptState]);
}
