import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextAreaTest } from '@/components/area/NextAreaTest';
import { GuideCard } from '@/components/guide/GuideCard';
import { DetailRow } from '@/components/kit/DetailRow';
import type { AreaId } from '@/core/areas';
import { useTests } from '@/store/content';

/** Suggests a test for an area that has no result. */
export function EmptyGuideArea({ areaId }: { areaId: AreaId }): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const tests = useTests().filter((test) => test.areaId === areaId);
  return (
    <>
      <GuideCard areaId={areaId}>
        <DetailRow
          title={t('noResults.title')}
          detail={t('noResults.message', { area: t(`common:areas.${areaId}`) })}
        />
      </GuideCard>
      <NextAreaTest tests={tests} results={[]} />
    </>
  );
}
