import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTestPath } from '@/components/library/testAccess';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import { ActivePremium } from '@/components/paywall/ActivePremium';
import { PremiumOffer } from '@/components/paywall/PremiumOffer';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SupportLinesNotice } from '@/components/support/SupportLinesNotice';
import { isAreaId } from '@/core/areas';
import { getGuidePath, getPaywallPath } from '@/lib/navigation';
import { useTests } from '@/store/content';
import { useResult } from '@/store/results';
import { useTier } from '@/store/useSessionStore';

/** Returns to `path` if it is in the stack, and otherwise opens it in place of the Paywall. */
function UnlockedRedirect({ path }: { path: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(path), [path]));
  return null;
}

export function TestPaywall({ testId }: { testId: string | undefined }): ReactElement {
  const { t } = useTranslation('paywall');
  const test = useTests().find(({ id }) => id === testId);
  const getStatus = useTestStatuses();
  if (!test) return <NotFoundScreen />;
  const { access } = getStatus(test);
  if (access !== 'premium_required') return <UnlockedRedirect path={getTestPath(test.id, access)} />;

  return (
    <PremiumOffer
      title={test.title}
      message={t('headings.test.message')}
      paywallPath={getPaywallPath({ feature: 'test', testId: test.id })}
    >
      {test.areaId === 'mental' && <SupportLinesNotice />}
    </PremiumOffer>
  );
}

export function ShortsPaywall({ resultId }: { resultId: string | undefined }): ReactElement {
  const { t } = useTranslation('paywall');
  const result = useResult(resultId);
  const tier = useTier();
  if (!result) return <NotFoundScreen />;
  if (tier === 'premium') return <UnlockedRedirect path={`/result/${result.id}/shorts`} />;

  return (
    <PremiumOffer
      title={t('headings.shorts.title')}
      message={t('headings.shorts.message', { title: result.testTitle })}
      paywallPath={getPaywallPath({ feature: 'shorts', resultId: result.id })}
    >
      {(result.areaId === 'mental' || result.supportFlags.length > 0) && <SupportLinesNotice />}
    </PremiumOffer>
  );
}

export function NotesPaywall({ areaId }: { areaId: string | undefined }): ReactElement {
  const { t } = useTranslation('paywall');
  const tier = useTier();
  if (!isAreaId(areaId)) return <NotFoundScreen />;
  if (tier === 'premium') return <UnlockedRedirect path={getGuidePath(areaId)} />;

  return (
    <PremiumOffer
      title={t('headings.notes.title')}
      message={t('headings.notes.message')}
      paywallPath={getPaywallPath({ feature: 'notes', areaId })}
    >
      {areaId === 'mental' && <SupportLinesNotice />}
    </PremiumOffer>
  );
}

/** Opened without a locked feature, as from Settings. */
export function GeneralPaywall(): ReactElement {
  const { t } = useTranslation('paywall');
  if (useTier() === 'premium') return <ActivePremium />;
  return (
    <PremiumOffer
      title={t('headings.general.title')}
      message={t('headings.general.message')}
      paywallPath="/paywall"
    />
  );
}
