import { router } from 'expo-router';

import type { AreaId } from '@/core/areas';

/** A screen opened by a deep link has no history, so it falls back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Unmounts every screen, the tabs included. Welcome passes anyone but a newcomer on to Home. */
export function resetNavigation(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/welcome');
}

/** Account, which on success returns to `nextPath` if it is in the stack, and otherwise opens it. */
export function getAccountPath(nextPath: string): string {
  return `/account?next=${encodeURIComponent(nextPath)}`;
}

export function getSignInPath(nextPath: string): string {
  return `${getAccountPath(nextPath)}&mode=sign-in`;
}

export function getGuidePath(areaId: AreaId): string {
  return `/guide?area=${areaId}`;
}

export type LockedFeature =
  | { feature: 'test'; testId: string }
  | { feature: 'shorts'; resultId: string }
  | { feature: 'notes'; areaId: AreaId };

/** Paywall, which names the locked feature and opens it on success. */
export function getPaywallPath(locked: LockedFeature): string {
  return `/paywall?${new URLSearchParams(locked).toString()}`;
}
