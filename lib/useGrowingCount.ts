import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 to at least `targetCount`, by one `step` in each interruptible background render. */
export function useGrowingCount(targetCount: number, step: number): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count < targetCount) startTransition(() => setCount(count + step));
  }, [count, targetCount, step]);

  return count;
}
