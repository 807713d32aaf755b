import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { useHasBeenTrue } from '@/lib/useHasBeenTrue';

const PRELOAD_DELAY_MS = 1000;

/** Mounts a tab when it is first needed, or before that in an interruptible background render. */
export function PreloadedTab({ isNeeded, children }: { isNeeded: boolean; children: ReactNode }): ReactNode {
  const [isPreloaded, setIsPreloaded] = useState(false);
  const hasBeenNeeded = useHasBeenTrue(isNeeded);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsPreloaded(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (hasBeenNeeded || isPreloaded) && children;
}
