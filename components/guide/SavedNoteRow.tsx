import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { AREA_ICONS } from '@/constants/icons';
import type { AiNote } from '@/core/schemas/records';
import { formatDate } from '@/lib/formatting';

export function SavedNoteRow({ note }: { note: AiNote }): ReactElement {
  const { t } = useTranslation();
  const { id, areaId, text, createdAt } = note;
  return (
    <TouchableCard edge={areaId} className="gap-2.5" onPress={() => router.navigate(`/guide/${id}`)}>
      <DetailRow
        title={t(`areas.${areaId}`)}
        detail={formatDate(createdAt)}
        leading={<IconDisc name={AREA_ICONS[areaId]} accent={areaId} />}
        trailing={<Chevron />}
      />
      <AppText numberOfLines={3}>{text.replace(/\n+/g, ' ')}</AppText>
    </TouchableCard>
  );
}
