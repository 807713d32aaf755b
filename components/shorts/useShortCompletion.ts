import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { completeShort } from '@/store/shortProgress';
import { reportSaveFailure } from '@/store/useSnackbarStore';

/** Longer than a card stays in view while someone pages through the deck without reading. */
const MIN_VIEW_DURATION_MS = 600;

/** Completes the Short once `isEligible` has stayed true for MIN_VIEW_DURATION_MS on a focused screen. */
export function useShortCompletion(resultId: string, shortId: string, isEligible: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEligible || !isFocused) return;
    const timer = setTimeout(
      () => completeShort(resultId, shortId).catch(reportSaveFailure),
      MIN_VIEW_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [resultId, shortId, isEligible, isFocused]);
}
