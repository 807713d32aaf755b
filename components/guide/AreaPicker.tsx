import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterPill } from '@/components/kit/FilterPill';
import { AREA_IDS, type AreaId } from '@/core/areas';

interface AreaPickerProps {
  areaId: AreaId;
  onChange: (areaId: AreaId) => void;
}

/** Wraps rather than scrolls, so that an area selected by a link is in view. */
export function AreaPicker({ areaId, onChange }: AreaPickerProps): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  return (
    <View role="radiogroup" aria-label={t('areaLabel')} className="flex-row flex-wrap justify-center gap-2">
      {AREA_IDS.map((id) => (
        <FilterPill
          key={id}
          label={t(`common:shortAreas.${id}`)}
          accent={id}
          isSelected={id === areaId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
