import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterPill } from '@/components/kit/FilterPill';
import { GroupLabel } from '@/components/kit/SectionTitle';
import { Sheet } from '@/components/kit/Sheet';
import { AREA_IDS } from '@/core/areas';
import type { ArticleFilter } from '@/core/reading';
import { TYPE_CODES } from '@/core/typeCodes';

interface ReadFilterSheetProps {
  filter: ArticleFilter;
  onChange: (filter: ArticleFilter) => void;
  onClose: () => void;
}

export function ReadFilterSheet({ filter, onChange, onClose }: ReadFilterSheetProps): ReactElement {
  const { t } = useTranslation(['read', 'common']);
  const applyFilter = (nextFilter: ArticleFilter): void => {
    onChange(nextFilter);
    onClose();
  };

  return (
    <Sheet title={t('filter.title')} onClose={onClose}>
      <GroupLabel text={t('filter.areas')} />
      <View role="radiogroup" aria-label={t('filter.areas')} className="flex-row flex-wrap gap-2">
        <FilterPill
          label={t('common:areaFilter.all')}
          isSelected={!filter.areaId && !filter.typeCode}
          onPress={() => applyFilter({})}
        />
        {AREA_IDS.map((areaId) => (
          <FilterPill
            key={areaId}
            label={t(`common:shortAreas.${areaId}`)}
            accent={areaId}
            isSelected={areaId === filter.areaId}
            onPress={() => applyFilter({ areaId })}
          />
        ))}
      </View>
      <GroupLabel text={t('filter.types')} />
      <View role="radiogroup" aria-label={t('filter.types')} className="-m-1 flex-row flex-wrap">
        {TYPE_CODES.map((typeCode) => (
          <View key={typeCode} className="min-w-[25%] p-1">
            <FilterPill
              label={typeCode}
              accent="personality"
              isSelected={typeCode === filter.typeCode}
              onPress={() => applyFilter({ typeCode })}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
