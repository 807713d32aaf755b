import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Screen, ScreenBody } from '@/components/kit/Screen';
import { LoadingIndicator, StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { ChangeCard } from '@/components/result/ChangeCard';
import { ComparisonHeader } from '@/components/result/ComparisonHeader';
import { ComparisonVerdict } from '@/components/result/ComparisonVerdict';
import { ResultGate } from '@/components/result/ResultGate';
import { useResultPack } from '@/components/result/useResultPack';
import { useTestHistory } from '@/components/result/useTestHistory';
import { SupportCard } from '@/components/support/SupportCard';
import { compareResults, getEarlierResults } from '@/core/comparison';
import type { Result } from '@/core/schemas/records';

function NoEarlierResult({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('result');
  return (
    <ScreenBody>
      <StateMessage
        icon="git-compare"
        accent={result.areaId}
        title={t('comparison.empty.title')}
        message={t('comparison.empty.message')}
        action={{
          label: t('comparison.empty.action'),
          onPress: () => router.replace(`/result/${result.id}/history`),
        }}
      />
    </ScreenBody>
  );
}

function Comparison({ result }: { result: Result }): ReactElement {
  const { pack, isLoading } = useResultPack(result.testId);
  const history = useTestHistory(result.testId);
  const [earlierResultId, setEarlierResultId] = useState<string>();
  const earlierResults = getEarlierResults(history, result);
  const earlierResult = earlierResults.find(({ id }) => id === earlierResultId) ?? earlierResults.at(0);
  if (!earlierResult) return <NoEarlierResult result={result} />;
  if (isLoading) return <LoadingIndicator />;

  const changes = compareResults(earlierResult, result, pack);
  return (
    <FlatList
      tabIndex={0}
      data={changes}
      keyExtractor={({ later }) => later.categoryId}
      renderItem={({ item }) => <ChangeCard change={item} laterResult={result} pack={pack} />}
      initialNumToRender={4}
      contentContainerClassName="gap-3 px-4 pb-6 pt-1"
      ListHeaderComponent={
        <View className="gap-3">
          <SupportCard flags={result.supportFlags} />
          <ComparisonHeader
            earlierResult={earlierResult}
            laterResult={result}
            history={history}
            onSelectEarlier={setEarlierResultId}
          />
          <ComparisonVerdict changes={changes} hasPack={pack !== undefined} accent={result.areaId} />
        </View>
      }
    />
  );
}

export default function ComparisonScreen(): ReactElement {
  const { t } = useTranslation('result');
  return (
    <ResultGate>
      {(result) => (
        <Screen>
          <TopBar title={t('comparison.title')} />
          <Comparison result={result} />
        </Screen>
      )}
    </ResultGate>
  );
}
