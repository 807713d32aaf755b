import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Notice } from '@/components/kit/Notice';
import { AnswerOptions } from '@/components/runner/AnswerOptions';
import { AttemptNotice } from '@/components/runner/AttemptNotice';
import { Question } from '@/components/runner/Question';
import type { Runner } from '@/components/runner/useRunner';
import { SupportLinesNotice } from '@/components/support/SupportLinesNotice';
import { getAttemptFlags } from '@/core/attempts';
import type { TestPack } from '@/core/schemas/content';

export function ItemPage({
  pack: { test, items },
  runner,
}: {
  pack: TestPack;
  runner: Runner;
}): ReactElement {
  const { t } = useTranslation('runner');
  const { attempt, initialState, itemIndex, hasSaveFailed, submitAnswer } = runner;
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const item = items[itemIndex];
  // The reason for a restart shows until the first new answer.
  const isRestartAcknowledged = initialState.kind === 'restart' && attempt !== undefined;

  useEffect(() => {
    if (scrollOffsetRef.current > 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [itemIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      contentContainerClassName="grow gap-2.5 px-4 pb-5"
    >
      {!isRestartAcknowledged && <AttemptNotice state={initialState} />}
      {getAttemptFlags(items, attempt).length > 0 && <SupportLinesNotice />}
      <Question test={test} item={item} />
      {hasSaveFailed && <Notice isAlert accent="danger" icon="alert-circle" text={t('saveFailed')} />}
      <View role="radiogroup" aria-label={item.text} className="gap-2.5">
        <AnswerOptions
          test={test}
          pair={item.pair}
          selectedValue={attempt?.answers[item.order]?.[0]}
          onAnswer={submitAnswer}
        />
      </View>
    </ScrollView>
  );
}
