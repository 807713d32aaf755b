import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FilterPill } from '@/components/kit/FilterPill';
import { useIsWideWindow } from '@/components/kit/useIsWideWindow';
import { AREA_IDS, type AreaId } from '@/core/areas';

interface AreaPillsProps {
  /** Undefined selects all areas. */
  areaId: AreaId | undefined;
  onChange: (areaId: AreaId | undefined) => void;
}

/** A full-width row of area filters. It scrolls on a phone, and wraps where there may be only a mouse. */
export function AreaPills({ areaId, onChange }: AreaPillsProps): ReactElement {
  const { t } = useTranslation();
  const isWideWindow = useIsWideWindow();
  const pills = (
    <View
      role="radiogroup"
      aria-label={t('areaFilter.label')}
      className={clsx('flex-row gap-2 px-4', isWideWindow && 'flex-wrap')}
    >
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
  );
  if (isWideWindow) return pills;

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {pills}
      </ScrollView>
    </View>
  );
}
