import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '@/components/kit/DropdownField';
import { IconDisc } from '@/components/kit/Icon';
import { AREA_ICONS } from '@/constants/icons';
import { AREA_IDS, type AreaId } from '@/core/areas';

interface AreaPickerProps {
  areaId: AreaId;
  onChange: (areaId: AreaId) => void;
}

export function AreaPicker({ areaId, onChange }: AreaPickerProps): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const options = AREA_IDS.map((id) => ({
    value: id,
    title: t(`common:areas.${id}`),
    leading: <IconDisc name={AREA_ICONS[id]} accent={id} size={32} />,
  }));
  return <DropdownField label={t('areaLabel')} options={options} value={areaId} onChange={onChange} />;
}
