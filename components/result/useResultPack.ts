import { useEffect, useState } from 'react';

import type { TestPack } from '@/core/schemas/content';
import { useTestPack } from '@/store/content';

/** Long enough to read a stored pack. After it, a slow download no longer holds back the stored scores. */
const LOADING_TIMEOUT_MS = 1000;

export interface ResultPack {
  /** Of any version: pass it through getMatchingPack before using its norms or bands. */
  pack: TestPack | undefined;
  isLoading: boolean;
  reloadPack: () => void;
}

export function useResultPack(testId: string): ResultPack {
  const { data: pack, isPending, refetch } = useTestPack(testId);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  return { pack, isLoading: isPending && !hasTimedOut, reloadPack: () => void refetch() };
}
