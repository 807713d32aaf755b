import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import type { Article } from '@/core/schemas/content';

export function ArticleByline({
  article: { areaIds, typeCodes, readingMinutes },
}: {
  article: Article;
}): ReactElement {
  const { t } = useTranslation(['read', 'common']);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Tag label={typeCodes.join(', ') || t(`common:shortAreas.${areaIds[0]}`)} accent={areaIds[0]} />
      <AppText variant="caption" tone="quiet">
        {t('readingTime', { count: readingMinutes })}
      </AppText>
    </View>
  );
}
