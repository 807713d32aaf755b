import { startTransition, useEffect, useState, type ReactNode } from 'react';

import type { TabPanelProps } from '@/components/shell/TabPanel';
import { useHasBeenTrue } from '@/lib/useHasBeenTrue';

const PRELOAD_DELAY_MS = 1000;

/** Mounts a tab when it is first opened, or before that in an interruptible background render. */
export function PreloadedTab({ isActive, children }: TabPanelProps): ReactNode {
  const [isPreloaded, setIsPreloaded] = useState(false);
  const hasBeenActive = useHasBeenTrue(isActive);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsPreloaded(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (hasBeenActive || isPreloaded) && children;
}
