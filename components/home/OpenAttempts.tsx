import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Meter } from '@/components/kit/Meter';
import { PillButton } from '@/components/kit/PillButton';
import { AttemptNotice } from '@/components/runner/AttemptNotice';
import { SupportCard } from '@/components/support/SupportCard';
import {
  countAnswers,
  getAttemptFlags,
  isRecentAttempt,
  type AttemptState,
  type StoredAttempt,
} from '@/core/attempts';
import { estimateMinutesLeft } from '@/core/pace';
import type { TestSummary } from '@/core/schemas/content';
import { listStamps } from '@/core/stamps';
import { useAttemptStates } from '@/store/attempts';
import { useTestPack, useTests } from '@/store/content';
import { useClockStore } from '@/store/useClockStore';

interface AttemptCardProps {
  test: TestSummary;
  state: Exclude<AttemptState, { kind: 'new' }>;
}

function AttemptSupport({ attempt }: { attempt: StoredAttempt }): ReactElement | null {
  const { data: pack } = useTestPack(attempt.testId);
  if (pack?.test.version !== attempt.testVersion) return null;
  return <SupportCard flags={getAttemptFlags(pack.items, attempt)} />;
}

function AttemptCard({ test, state }: AttemptCardProps): ReactElement {
  const { t } = useTranslation('home');
  const { kind, attempt } = state;
  const answered = countAnswers(attempt);
  const minutes = estimateMinutesLeft(test, listStamps(attempt.answers));
  const button = (
    <PillButton
      size="compact"
      label={t(`attempt.${kind}`)}
      aria-label={t(`attempt.${kind}Test`, { title: test.title })}
      onPress={() => router.navigate(`/test/${test.id}/run`)}
    />
  );

  return (
    <>
      <AttemptSupport attempt={attempt} />
      <Card edge={test.areaId} isPadded={false} className="gap-3 p-4">
        {kind === 'resume' ? (
          <DetailRow
            title={test.title}
            detail={t('attempt.progress', { answered, total: test.itemCount, minutes })}
            trailing={button}
          >
            <View className="mt-2">
              <Meter fraction={answered / test.itemCount} accent={test.areaId} />
            </View>
          </DetailRow>
        ) : (
          <DetailRow title={test.title} trailing={button} />
        )}
        <AttemptNotice state={state} />
      </Card>
    </>
  );
}

/** A card for each attempt that can be resumed, or that has recently had to start again. */
export function OpenAttempts(): ReactElement[] {
  const getAttemptState = useAttemptStates();
  const nowMs = useClockStore((state) => state.nowMs);
  return useTests().flatMap((test) => {
    const state = getAttemptState(test);
    if (state.kind === 'new' || !isRecentAttempt(state.attempt, nowMs)) return [];
    return <AttemptCard key={test.id} test={test} state={state} />;
  });
}
