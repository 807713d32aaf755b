import { router } from 'expo-router';

import { getAccountPath, getSignInPath } from '@/lib/navigation';
import { useSessionStore } from '@/store/useSessionStore';

/** Runs `action` if the session is live. Otherwise opens Account, which on success returns to `returnPath`. */
export function runWithSession(returnPath: string, action: () => void, getGuestPath = getAccountPath): void {
  const { user, token } = useSessionStore.getState();
  if (token) action();
  else router.navigate(user ? getSignInPath(returnPath) : getGuestPath(returnPath));
}
