import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreGuideRow } from '@/components/evidence/ScoreGuideRow';
import { AppText } from '@/components/kit/AppText';
import { NavigationRow } from '@/components/kit/NavigationRow';
import { RowCard } from '@/components/kit/RowCard';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { useRetake } from '@/components/result/useRetake';
import { useTestHistory } from '@/components/result/useTestHistory';
import { SupportLinesNotice } from '@/components/support/SupportLinesNotice';
import { getEarlierResults } from '@/core/comparison';
import type { Result } from '@/core/schemas/records';
import { formatDate } from '@/lib/formatting';
import { useTier } from '@/store/useSessionStore';

/** The end of a Result: where to go from it. */
export function ResultLinks({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('result');
  const history = useTestHistory(result.testId);
  const retakeTest = useRetake(result.testId);
  const isGuest = useTier() === 'guest';

  return (
    <View className="gap-3.5">
      {result.areaId === 'mental' && result.supportFlags.length === 0 && <SupportLinesNotice />}
      <SectionTitle title={t('links.title')} />
      <RowCard>
        <ScoreGuideRow />
        {getEarlierResults(history, result).length > 0 && (
          <NavigationRow
            icon="git-compare"
            title={t('links.compare')}
            onPress={() => router.navigate(`/result/${result.id}/compare`)}
          />
        )}
        <NavigationRow
          icon="time"
          title={t('links.history')}
          detail={t('links.historyDetail', { count: history.length })}
          onPress={() => router.navigate(`/result/${result.id}/history`)}
        />
        {retakeTest && (
          <NavigationRow
            icon="refresh"
            title={t('links.retake')}
            detail={t('links.retakeDetail')}
            onPress={retakeTest}
          />
        )}
        {isGuest && (
          <NavigationRow
            icon="cloud-upload"
            title={t('links.keep')}
            detail={t('links.keepDetail')}
            onPress={() => router.navigate('/account')}
          />
        )}
      </RowCard>
      <AppText variant="caption" tone="quiet" className="text-center">
        {t('links.takenOn', { date: formatDate(result.createdAt) })}
      </AppText>
    </View>
  );
}
