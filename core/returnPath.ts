const APP_PATH_PATTERN = /^(\/[\w-][\w.-]*)+(\?\S*)?$/;
const ENTRY_PATH_PATTERN = /^\/(account|welcome)\b/;

export type AccountReason = 'general' | 'test' | 'plan' | 'guide' | 'premium';

const REASONS_BY_PREFIX: [pathPrefix: string, reason: AccountReason][] = [
  ['/test/', 'test'],
  ['/goal/', 'plan'],
  ['/guide', 'guide'],
  ['/paywall', 'premium'],
];

/** Where Account leads on success. Any link can supply `next`, so a value that is not an in-app path gives Home. */
export function toReturnPath(next: unknown): string {
  const isUsable = typeof next === 'string' && APP_PATH_PATTERN.test(next) && !ENTRY_PATH_PATTERN.test(next);
  return isUsable ? next : '/';
}

/** Why an account is asked for, judged by where the person was going. */
export function getAccountReason(returnPath: string): AccountReason {
  return REASONS_BY_PREFIX.find(([pathPrefix]) => returnPath.startsWith(pathPrefix))?.[1] ?? 'general';
}
