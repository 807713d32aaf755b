import { useEffect, useState } from 'react';

/** Long enough to read a stored pack. After it, a slow download no longer holds back the screen. */
export const LOADING_TIMEOUT_MS = 1000;

/** True while `isPending`, for at most LOADING_TIMEOUT_MS. */
export function usePackLoading(isPending: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  return isPending && !hasTimedOut;
}
