import { useMemo } from 'react';

import { getCompletedShortIds } from '@/core/shortDeck';
import type { ResultShortProgress } from '@/core/shorts';
import { useRecordTable, writeRecords } from '@/store/useRecordStore';

export function useCompletedShortIds(resultId: string): Set<string> {
  const progress = useRecordTable('shortProgress')[resultId];
  return useMemo(() => getCompletedShortIds(progress), [progress]);
}

export function completeShort(resultId: string, shortId: string): Promise<ResultShortProgress> {
  return writeRecords((transaction) =>
    transaction.updateRecord('shortProgress', resultId, (current, stamp): ResultShortProgress => ({
      id: resultId,
      completed: { ...current?.completed, [shortId]: [true, stamp] },
    })),
  );
}
