import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice } from '@/components/kit/Notice';
import { AnswerOptions } from '@/components/runner/AnswerOptions';
import { AttemptNotice } from '@/components/runner/AttemptNotice';
import { Question } from '@/components/runner/Question';
import type { Runner } from '@/components/runner/useRunner';
import { SupportLinesNotice } from '@/components/support/SupportLinesNotice';
import { getAnswerValues } from '@/core/attempts';
import type { TestPack } from '@/core/schemas/content';
import { getAnswerFlags } from '@/core/support';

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
  const values = getAnswerValues(attempt, items.length);
  // The reason for a restart shows until the first new answer.
  const isRestartAcknowledged = initialState.kind === 'restart' && attempt !== undefined;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [itemIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      contentContainerClassName="grow gap-2.5 px-4 pb-5"
    >
      {!isRestartAcknowledged && <AttemptNotice state={initialState} />}
      {getAnswerFlags(items, values).length > 0 && <SupportLinesNotice />}
      <Question test={test} item={items[itemIndex]} />
      {hasSaveFailed && <Notice isAlert accent="danger" icon="alert-circle" text={t('saveFailed')} />}
      <AnswerOptions
        test={test}
        item={items[itemIndex]}
        selectedValue={values[itemIndex]}
        onAnswer={submitAnswer}
      />
    </ScrollView>
  );
}
