import { useEffect, useRef } from 'react';

import { resetNavigation } from '@/lib/navigation';
import { useSessionStore } from '@/store/useSessionStore';

/** Unmounts an account's screens when it leaves the device. A guest's stay, since their records join the account. */
export function useOwnerChangeReset(): void {
  const userId = useSessionStore(({ user }) => user?.id);
  const previousUserId = useRef(userId);

  useEffect(() => {
    if (previousUserId.current !== undefined && previousUserId.current !== userId) resetNavigation();
    previousUserId.current = userId;
  }, [userId]);
}
