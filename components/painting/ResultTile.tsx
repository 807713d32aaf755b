import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TouchableCard } from '@/components/kit/Card';
import { PICTURE_ASPECT_RATIO, ResultPicture } from '@/components/painting/ResultPicture';
import { isHeadlineWithheld } from '@/core/headline';
import type { Result } from '@/core/schemas/records';
import { formatDate, formatResultTitle } from '@/lib/formatting';

interface ResultTileProps {
  result: Result;
  width: DimensionValue;
  aspectRatio?: number;
}

/** A result's picture and title, which opens the Result. */
export const ResultTile = memo(function ResultTile({
  result,
  width,
  aspectRatio = PICTURE_ASPECT_RATIO,
}: ResultTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TouchableCard
      isPadded={false}
      layoutStyle={{ width }}
      className="grow overflow-hidden"
      onPress={() => router.navigate(`/result/${result.id}`)}
    >
      <View style={{ aspectRatio }}>
        <ResultPicture result={result} isThumbnail />
      </View>
      <View className="grow gap-0.5 p-3">
        <AppText variant="caption" weight="bold" tone={result.areaId}>
          {isHeadlineWithheld(result) ? t(`areas.${result.areaId}`) : result.testTitle}
        </AppText>
        <AppText variant="detail" weight="bold" className="grow">
          {formatResultTitle(result)}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {formatDate(result.createdAt)}
        </AppText>
      </View>
    </TouchableCard>
  );
});
