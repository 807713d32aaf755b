import type { ReactElement } from 'react';

import { Screen } from '@/components/kit/Screen';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultGate } from '@/components/result/ResultGate';
import { ResultList } from '@/components/result/ResultList';
import { ResultSummary } from '@/components/result/ResultSummary';
import { useResultPack } from '@/components/result/useResultPack';
import { CarouselWarmUp } from '@/components/shorts/CarouselWarmUp';
import type { Result } from '@/core/schemas/records';

function ResultPage({ result }: { result: Result }): ReactElement {
  const resultPack = useResultPack(result.testId);
  const { pack, isLoading } = resultPack;
  return (
    <Screen edges={['bottom']}>
      <ResultList
        result={result}
        pack={pack}
        isLoading={isLoading}
        summary={<ResultSummary result={result} {...resultPack} />}
      />
      <ResultActions result={result} pack={pack} />
      <CarouselWarmUp />
    </Screen>
  );
}

export default function ResultScreen(): ReactElement {
  return <ResultGate>{(result) => <ResultPage result={result} />}</ResultGate>;
}
