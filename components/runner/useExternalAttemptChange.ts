import { useEffect, useEffectEvent } from 'react';

import { countAnswers, type StoredAttempt } from '@/core/attempts';
import type { Test } from '@/core/schemas/content';
import { readAttemptState } from '@/store/attempts';
import { useRecordStore } from '@/store/useRecordStore';

function describeProgress(attempt: StoredAttempt | undefined): string | undefined {
  return attempt && `${attempt.id}:${countAnswers(attempt)}`;
}

/** Calls `onChange` when sync, another tab or the 30-day rule leaves `shownAttempt` behind the attempt to resume. */
export function useExternalAttemptChange(
  test: Test,
  shownAttempt: StoredAttempt | undefined,
  onChange: () => void,
): void {
  const handleStoreChange = useEffectEvent(() => {
    // A completion opens the Result instead.
    if (shownAttempt && useRecordStore.getState().attempts[shownAttempt.id]?.status === 'completed') return;
    const state = readAttemptState(test);
    if (
      describeProgress(state.kind === 'resume' ? state.attempt : undefined) !== describeProgress(shownAttempt)
    )
      onChange();
  });

  useEffect(() => useRecordStore.subscribe(() => handleStoreChange()), []);
}
