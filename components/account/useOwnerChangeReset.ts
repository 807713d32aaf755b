import { useEffect, useRef } from 'react';

import { resetNavigation } from '@/lib/navigation';
import { useSessionStore } from '@/store/useSessionStore';

/** Empties the stack when an account leaves the device, after OwnerScope has unmounted its screens. */
export function useOwnerChangeReset(): void {
  const userId = useSessionStore(({ user }) => user?.id);
  const previousUserId = useRef(userId);

  useEffect(() => {
    if (previousUserId.current !== undefined && previousUserId.current !== userId) resetNavigation();
    previousUserId.current = userId;
  }, [userId]);
}
