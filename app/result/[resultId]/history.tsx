import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Notice } from '@/components/kit/Notice';
import { PillButton } from '@/components/kit/PillButton';
import { Screen, ScreenFooter } from '@/components/kit/Screen';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { HistoryCard } from '@/components/result/HistoryCard';
import { ResultGate } from '@/components/result/ResultGate';
import { TrendCard } from '@/components/result/TrendCard';
import { useRetake } from '@/components/result/useRetake';
import { useTestHistory } from '@/components/result/useTestHistory';
import { SupportCard } from '@/components/support/SupportCard';
import { getTrend } from '@/core/comparison';
import type { Result } from '@/core/schemas/records';
import { useTestPack } from '@/store/content';

function TestHistory({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('result');
  const { data: pack } = useTestPack(result.testId);
  const history = useTestHistory(result.testId);
  const retakeTest = useRetake(result.testId);
  const [categoryId, setCategoryId] = useState(result.scores[0].categoryId);
  const trend = getTrend(history, categoryId, result.testVersion);

  return (
    <Screen>
      <TopBar title={result.testTitle} />
      <FlatList
        data={history}
        renderItem={({ item }) => (
          <HistoryCard result={item} history={history} categoryId={categoryId} pack={pack} />
        )}
        initialNumToRender={4}
        contentContainerClassName="gap-3.5 px-4 pb-6 pt-1"
        ListHeaderComponent={
          <View className="gap-3.5">
            <SupportCard flags={history.at(0)?.supportFlags ?? []} />
            {trend.length > 1 && <TrendCard trend={trend} pack={pack} onSelectScale={setCategoryId} />}
            {trend.length < history.length && <Notice icon="time" text={t('history.otherVersions')} />}
            {history.length === 1 && (
              <StateMessage
                icon="analytics"
                accent={result.areaId}
                title={t('history.singleTitle')}
                message={t('history.single')}
              />
            )}
            <SectionTitle title={t('history.results')} />
          </View>
        }
      />
      {retakeTest && (
        <ScreenFooter>
          <PillButton label={t('links.retake')} onPress={retakeTest} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export default function HistoryScreen(): ReactElement {
  return <ResultGate>{(result) => <TestHistory result={result} />}</ResultGate>;
}
