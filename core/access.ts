import type { TestSummary } from '@/core/schemas/content';
import type { User } from '@/core/schemas/records';

export const FREE_SHORT_COUNT = 3;
export const FREE_NOTES_PER_DAY = 1;

export type Tier = 'guest' | 'free' | 'premium';
export type Access = 'open' | 'account_required' | 'premium_required';

type TestTerms = Pick<TestSummary, 'isStarter' | 'isPremium'>;

/** The last known premium status holds until `premiumExpiresAt`, so this also works offline. */
export function getTier(user: Pick<User, 'isPremium' | 'premiumExpiresAt'> | undefined, nowMs: number): Tier {
  if (!user) return 'guest';
  const isUnexpired = user.premiumExpiresAt !== undefined && Date.parse(user.premiumExpiresAt) > nowMs;
  return user.isPremium && isUnexpired ? 'premium' : 'free';
}

/**
 * `isBegun` means that the test was begun under premium. It stays open after premium ends,
 * so that the attempt can finish and its result stays readable.
 */
export function getTestAccess(test: TestTerms, tier: Tier, isBegun = false): Access {
  if (test.isStarter || isBegun) return 'open';
  if (test.isPremium && tier !== 'premium') return 'premium_required';
  return tier === 'guest' ? 'account_required' : 'open';
}

export function canDownloadPack(test: TestTerms, tier: Tier, isBegun: boolean): boolean {
  return getTestAccess(test, tier, isBegun) !== 'premium_required';
}

export function getReadableShortCount(shortCount: number, tier: Tier): number {
  return tier === 'premium' ? shortCount : Math.min(shortCount, FREE_SHORT_COUNT);
}
