import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FilterPill } from '@/components/kit/FilterPill';
import { AREA_IDS, type AreaId } from '@/core/areas';

interface AreaPillsProps {
  /** Undefined selects all areas. */
  areaId: AreaId | undefined;
  onChange: (areaId: AreaId | undefined) => void;
}

/** A full-width, scrolling row of area filters. */
export function AreaPills({ areaId, onChange }: AreaPillsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={t('areaFilter.label')} className="flex-row gap-2 px-4">
          <FilterPill label={t('areaFilter.all')} isSelected={!areaId} onPress={() => onChange(undefined)} />
          {AREA_IDS.map((id) => (
            <FilterPill
              key={id}
              label={t(`shortAreas.${id}`)}
              accent={id}
              isSelected={id === areaId}
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
