import { useRef, useState } from 'react';

import { useExternalAttemptChange } from '@/components/runner/useExternalAttemptChange';
import { getAttemptFlags, getResumeIndex, type AttemptState, type StoredAttempt } from '@/core/attempts';
import type { TestPack } from '@/core/schemas/content';
import { createRecordId } from '@/lib/ids';
import { useStableCallback } from '@/lib/useStableCallback';
import { reportUnexpectedError } from '@/store/api';
import { readAttemptState, saveAnswer } from '@/store/attempts';
import { playHaptic } from '@/store/haptics';

interface RunnerPage {
  itemIndex: number;
  /** Shown before the item: a section's breather, or support after the first flagged answer. */
  interstitial?: 'section' | 'support';
  hasSaveFailed?: boolean;
}

export interface Runner extends RunnerPage {
  attemptId: string;
  /** Undefined until the first answer. */
  attempt: StoredAttempt | undefined;
  initialState: AttemptState;
  submitAnswer: (value: number) => Promise<void>;
  showItem: (itemIndex: number) => void;
}

function getNextPage(
  { test, items }: TestPack,
  attempt: StoredAttempt,
  itemIndex: number,
  value: number,
): RunnerPage {
  const resumeIndex = getResumeIndex(attempt, test.itemCount);
  const nextIndex = itemIndex + 1 < test.itemCount ? itemIndex + 1 : resumeIndex;
  const flagCount = getAttemptFlags(items, attempt).length;
  if (flagCount === 1 && items[itemIndex].support?.answers.includes(value)) {
    return { itemIndex: nextIndex, interstitial: 'support' };
  }
  const startsSection =
    nextIndex === resumeIndex && test.sections.some(({ firstItem }) => firstItem === nextIndex + 1);
  return { itemIndex: nextIndex, interstitial: startsSection ? 'section' : undefined };
}

/** `onOutdated` must remount the caller, which then opens the attempt as it now stands. */
export function useRunner(pack: TestPack, onOutdated: () => void): Runner {
  const [initialState] = useState(() => readAttemptState(pack.test));
  const resumedAttempt = initialState.kind === 'resume' ? initialState.attempt : undefined;
  const [attemptId] = useState(() => resumedAttempt?.id ?? createRecordId());
  const [page, setPage] = useState<RunnerPage>(() => ({
    itemIndex: getResumeIndex(resumedAttempt, pack.test.itemCount),
  }));
  // State rather than a store subscription, so that an answer costs one render and its upload none.
  const [attempt, setAttempt] = useState(resumedAttempt);
  const isSavingRef = useRef(false);

  useExternalAttemptChange(pack.test, attempt, () => {
    if (!isSavingRef.current) onOutdated();
  });

  // The page turns only after the write, so whatever the person has seen accepted is stored.
  const submitAnswer = useStableCallback(async (value: number): Promise<void> => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const savedAttempt = await saveAnswer({ pack, attemptId, itemOrder: page.itemIndex + 1, value });
      const isComplete = savedAttempt.status === 'completed';
      playHaptic(isComplete ? 'completion' : 'choice');
      if (isComplete) return;
      setAttempt(savedAttempt);
      setPage(getNextPage(pack, savedAttempt, page.itemIndex, value));
    } catch (error) {
      reportUnexpectedError(error);
      setPage({ itemIndex: page.itemIndex, hasSaveFailed: true });
    } finally {
      isSavingRef.current = false;
    }
  });

  return {
    ...page,
    attemptId,
    attempt,
    initialState,
    submitAnswer,
    showItem: (itemIndex) => setPage({ itemIndex }),
  };
}
