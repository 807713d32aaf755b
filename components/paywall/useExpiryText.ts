import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/formatting';
import { useSessionStore } from '@/store/useSessionStore';

/** For a premium user. The entitlement does not say whether the subscription renews, so neither does the text. */
export function useExpiryText(): string {
  const { t } = useTranslation('paywall');
  const expiresAt = useSessionStore(({ user }) => user?.premiumExpiresAt);
  return t('activeUntil', { date: formatDate(expiresAt) });
}
