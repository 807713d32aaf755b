import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/kit/ChoiceList';
import { IconDisc } from '@/components/kit/Icon';
import { Sheet } from '@/components/kit/Sheet';
import { AREA_ICONS } from '@/constants/icons';
import { AREA_IDS, type AreaId } from '@/core/areas';
import { filterTests } from '@/core/library';
import type { TestSummary } from '@/core/schemas/content';

interface AreaFilterSheetProps {
  tests: TestSummary[];
  selectedAreaId: AreaId | undefined;
  onSelect: (areaId: AreaId | undefined) => void;
  onClose: () => void;
}

export function AreaFilterSheet({
  tests,
  selectedAreaId,
  onSelect,
  onClose,
}: AreaFilterSheetProps): ReactElement {
  const { t } = useTranslation(['common', 'library']);
  const choices = [undefined, ...AREA_IDS].map((areaId) => ({
    value: areaId,
    title: areaId ? t(`areas.${areaId}`) : t('areaFilter.allAreas'),
    detail: t('library:testCount', { count: filterTests(tests, { query: '', areaId }).length }),
    leading: <IconDisc name={areaId ? AREA_ICONS[areaId] : 'apps'} accent={areaId ?? 'action'} />,
  }));

  const selectArea = (areaId: AreaId | undefined): void => {
    onSelect(areaId);
    onClose();
  };

  return (
    <Sheet title={t('areaFilter.label')} onClose={onClose}>
      <ChoiceList
        label={t('areaFilter.label')}
        choices={choices}
        selectedValue={selectedAreaId}
        onSelect={selectArea}
      />
    </Sheet>
  );
}
