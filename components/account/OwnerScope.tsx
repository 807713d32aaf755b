import { useState, type ReactNode } from 'react';

import { useSessionStore } from '@/store/useSessionStore';

/**
 * Unmounts a screen as soon as its account leaves the device, so that it cannot render or redirect
 * for the next owner. A guest's screen passes to the account that adopts the guest's records.
 */
export function OwnerScope({ children }: { children: ReactNode }): ReactNode {
  const userId = useSessionStore(({ user }) => user?.id);
  const [ownerId, setOwnerId] = useState(userId);
  if (ownerId === undefined && userId !== undefined) setOwnerId(userId);
  return ownerId === undefined || ownerId === userId ? children : null;
}
