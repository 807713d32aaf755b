import { getTestAccess, type Access, type Tier } from '@/core/access';
import type { AttemptState } from '@/core/attempts';
import type { TestSummary } from '@/core/schemas/content';
import { getAccountPath, getPaywallPath } from '@/lib/navigation';

/** An open attempt can always be finished, also after premium ends. */
export function getAccess(test: TestSummary, tier: Tier, attemptState: AttemptState): Access {
  return getTestAccess(test, tier, attemptState.kind === 'resume');
}

/** Where opening a test leads: its Intro, or the screen that unlocks it. */
export function getTestPath(testId: string, access: Access): string {
  const introPath = `/test/${testId}`;
  if (access === 'premium_required') return getPaywallPath({ feature: 'test', testId });
  return access === 'account_required' ? getAccountPath(introPath) : introPath;
}
