import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { RowCard } from '@/components/kit/RowCard';
import { TextLink } from '@/components/kit/TextLink';
import { Touchable } from '@/components/kit/Touchable';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { getScoreDisplay } from '@/components/result/scoreDisplay';
import { findScore, getEarlierResults } from '@/core/comparison';
import { isHeadlineWithheld } from '@/core/headline';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { formatResultDate, formatResultTitle } from '@/lib/formatting';

interface HistoryCardProps {
  result: Result;
  history: Result[];
  /** The scale whose score the card shows. */
  categoryId: string;
  pack: TestPack | undefined;
}

export function HistoryCard({ result, history, categoryId, pack }: HistoryCardProps): ReactElement {
  const { t } = useTranslation('result');
  const previousResult = getEarlierResults(history, result).at(0);
  const score = findScore(result, categoryId);
  const thumbnail = (
    <View className="h-16 w-16 overflow-hidden rounded-note">
      <ResultPicture result={result} isThumbnail />
    </View>
  );

  return (
    <RowCard>
      <Touchable onPress={() => router.navigate(`/result/${result.id}`)}>
        <DetailRow title={formatResultDate(result, history)} leading={thumbnail} trailing={<Chevron />}>
          {!isHeadlineWithheld(result) && (
            <AppText variant="detail" weight="bold" tone={result.areaId}>
              {formatResultTitle(result)}
            </AppText>
          )}
          {score && (
            <AppText variant="detail" tone="quiet">
              {score.name}: {getScoreDisplay(result, score, pack).text}
            </AppText>
          )}
        </DetailRow>
      </Touchable>
      {previousResult && (
        <View className="-my-3">
          <TextLink
            icon="git-compare"
            label={t('history.compareWith', { date: formatResultDate(previousResult, history) })}
            onPress={() => router.navigate(`/result/${result.id}/compare`)}
          />
        </View>
      )}
    </RowCard>
  );
}
