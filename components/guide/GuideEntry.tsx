import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import type { AreaId } from '@/core/areas';
import { getGuidePath } from '@/lib/navigation';

export function GuideEntry({ areaId }: { areaId?: AreaId }): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <TouchableCard
      isPadded={false}
      className="p-4"
      onPress={() => router.navigate(areaId ? getGuidePath(areaId) : '/guide')}
    >
      <DetailRow
        title={t('title')}
        detail={t(areaId ? 'entry.area' : 'entry.general')}
        leading={<IconDisc name="sparkles" accent={areaId ?? 'action'} size={52} />}
        trailing={<Chevron />}
      />
    </TouchableCard>
  );
}
