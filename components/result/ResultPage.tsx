import type { ReactElement } from 'react';

import { deferComponent } from '@/components/deferred/deferComponent';
import { Screen } from '@/components/kit/Screen';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultList } from '@/components/result/ResultList';
import { ResultSummary } from '@/components/result/ResultSummary';
import { useResultPack } from '@/components/result/useResultPack';
import type { Result } from '@/core/schemas/records';

const CarouselWarmUp = deferComponent('CarouselWarmUp');

export function ResultPage({ result }: { result: Result }): ReactElement {
  const resultPack = useResultPack(result.testId);
  const { pack, isLoading, isLocked } = resultPack;
  return (
    <Screen edges={['bottom']}>
      <ResultList
        result={result}
        pack={pack}
        isLoading={isLoading}
        summary={<ResultSummary result={result} {...resultPack} />}
      />
      <ResultActions result={result} pack={pack} isLocked={isLocked} />
      <CarouselWarmUp />
    </Screen>
  );
}
