import { router } from 'expo-router';

/** A screen opened by a deep link has no history, so it falls back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Account, which replaces itself with `nextPath` on success. */
export function getAccountPath(nextPath: string): string {
  return `/account?next=${encodeURIComponent(nextPath)}`;
}

export type LockedFeature =
  { feature: 'test'; testId: string } | { feature: 'shorts'; resultId: string } | { feature: 'notes' };

/** Paywall, which names the locked feature and opens it on success. */
export function getPaywallPath(locked: LockedFeature): string {
  return `/paywall?${new URLSearchParams(locked).toString()}`;
}
