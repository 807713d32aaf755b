import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { isActive } from '@/core/goals';
import { useGoals } from '@/store/goals';

export function InactiveGoalsLink(): ReactElement | null {
  const { t } = useTranslation('plan');
  const count = useGoals().filter((goal) => !isActive(goal)).length;
  if (count === 0) return null;
  return (
    <TouchableCard isPadded={false} className="px-4 py-3" onPress={() => router.navigate('/goal/inactive')}>
      <DetailRow
        title={t('inactive.title')}
        detail={t('inactive.count', { count })}
        leading={<IconDisc name="archive" accent="action" />}
        trailing={<Chevron />}
      />
    </TouchableCard>
  );
}
