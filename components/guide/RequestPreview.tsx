import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import { TitledCard } from '@/components/kit/TitledCard';
import type { AccentName } from '@/constants/palette';
import type { AiRequest } from '@/core/schemas/ai';

interface RequestFieldProps {
  label: string;
  values: string[];
  accent: AccentName;
}

function RequestField({ label, values, accent }: RequestFieldProps): ReactElement {
  return (
    <View className="max-w-full gap-1">
      <AppText variant="detail" tone="quiet">
        {label}
      </AppText>
      <View role="list" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {values.map((value) => (
          <View key={value} role="listitem" className="max-w-full flex-row">
            <Tag label={value} accent={accent} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function RequestPreview({ request }: { request: AiRequest }): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const { area, bandLabels, typeCode } = request;
  return (
    <TitledCard title={t('request.title')} icon="shield-checkmark" accent="done">
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        <RequestField label={t('areaLabel')} values={[t(`common:areas.${area}`)]} accent={area} />
        {typeCode && <RequestField label={t('request.typeCode')} values={[typeCode]} accent="personality" />}
      </View>
      <RequestField label={t('request.bandLabels')} values={bandLabels} accent={area} />
      <AppText variant="detail" tone="quiet">
        {t('request.footnote')}
      </AppText>
    </TitledCard>
  );
}
