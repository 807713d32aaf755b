import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuideCard } from '@/components/guide/GuideCard';
import { DetailRow } from '@/components/kit/DetailRow';
import { LiveRegion } from '@/components/kit/LiveRegion';
import { useAccent } from '@/components/kit/theme';
import type { AreaId } from '@/core/areas';

const PLACEHOLDER_LINE_WIDTHS = ['100%', '92%', '96%', '58%'] as const;

export function PendingNoteCard({ areaId }: { areaId: AreaId }): ReactElement {
  const { t } = useTranslation('guide');
  const { wash } = useAccent(areaId);
  return (
    <GuideCard areaId={areaId}>
      <LiveRegion announcement={t('pending.title')} isAnnouncedOnMount>
        <DetailRow title={t('pending.title')} detail={t('pending.message')} />
      </LiveRegion>
      {PLACEHOLDER_LINE_WIDTHS.map((width) => (
        <View key={width} className="h-3 rounded-full" style={{ width, backgroundColor: wash }} />
      ))}
    </GuideCard>
  );
}
