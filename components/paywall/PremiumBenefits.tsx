import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { FREE_NOTES_PER_DAY, FREE_SHORT_COUNT } from '@/core/access';
import { getSum } from '@/core/statistics';
import { useTests } from '@/store/content';

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation('paywall');
  const premiumTests = useTests().filter(({ isPremium }) => isPremium);
  const scaleCount = getSum(premiumTests.map(({ categoryCount }) => categoryCount));

  return (
    <Card className="gap-3">
      <DetailRow
        title={t('benefits.tests', { count: premiumTests.length })}
        detail={t('benefits.testsDetail', { count: scaleCount })}
        leading={<IconDisc name="albums" accent="mental" />}
      />
      <DetailRow
        title={t('benefits.shorts')}
        detail={t('benefits.shortsDetail', { count: FREE_SHORT_COUNT })}
        leading={<IconDisc name="bulb" accent="social" />}
      />
      <DetailRow
        title={t('benefits.notes')}
        detail={t('benefits.notesDetail', { count: FREE_NOTES_PER_DAY })}
        leading={<IconDisc name="sparkles" accent="personality" />}
      />
    </Card>
  );
}
