import { getReadableShortCount, getTestAccess, getTier } from '@/core/access';

const TESTS = {
  starter: { isStarter: true, isPremium: false },
  free: { isStarter: false, isPremium: false },
  premium: { isStarter: false, isPremium: true },
};

test.each([
  ['starter', 'guest', 'open'],
  ['free', 'guest', 'account_required'],
  ['premium', 'guest', 'premium_required'],
  ['free', 'free', 'open'],
  ['premium', 'free', 'premium_required'],
  ['premium', 'premium', 'open'],
] as const)('a %s test for a %s user is %s', (testKind, tier, expectedAccess) => {
  expect(getTestAccess(TESTS[testKind], tier)).toBe(expectedAccess);
});

test('a test begun under premium stays open', () => {
  expect(getTestAccess(TESTS.premium, 'free', true)).toBe('open');
});

test('premium holds until it expires', () => {
  const user = { isPremium: true, premiumExpiresAt: new Date(1000).toISOString() };
  expect([getTier(user, 999), getTier(user, 1000)]).toEqual(['premium', 'free']);
});

test.each([
  ['guest', 3],
  ['free', 3],
  ['premium', 8],
] as const)('a %s user can read %d of eight Shorts', (tier, expectedCount) => {
  expect(getReadableShortCount(8, tier)).toBe(expectedCount);
});
