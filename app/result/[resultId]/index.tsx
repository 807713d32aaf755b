import { useLocalSearchParams } from 'expo-router';
import { Activity, type ReactElement } from 'react';

import { ResultPage } from '@/components/result/ResultPage';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useResult } from '@/store/results';
import { useProvisionalResultStore } from '@/store/useProvisionalResultStore';

export default function ResultScreen(): ReactElement {
  const { resultId } = useLocalSearchParams<{ resultId: string }>();
  const storedResult = useResult(resultId);
  const provisionalResult = useProvisionalResultStore(({ result }) =>
    result?.id === resultId ? result : undefined,
  );
  const result = storedResult ?? provisionalResult;
  if (!result) return <NotFoundScreen />;

  // A hidden Activity runs no effects, so a provisional result is neither shown nor painted.
  return (
    <Activity key={resultId} mode={storedResult ? 'visible' : 'hidden'}>
      <ResultPage result={result} />
    </Activity>
  );
}
