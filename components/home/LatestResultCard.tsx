import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { ResultPicture } from '@/components/painting/ResultPicture';
import type { Result } from '@/core/schemas/records';
import { formatResultTitle } from '@/lib/formatting';

export function LatestResultCard({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  return (
    <TouchableCard
      isPadded={false}
      className="overflow-hidden"
      onPress={() => router.navigate(`/result/${result.id}`)}
    >
      <View className="h-32">
        <ResultPicture result={result} />
      </View>
      <View className="px-4 py-3">
        <DetailRow
          title={formatResultTitle(result)}
          detail={t('latestResult', { area: t(`common:areas.${result.areaId}`) })}
          trailing={<Chevron />}
        />
      </View>
    </TouchableCard>
  );
}
