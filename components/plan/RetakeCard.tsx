import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import { getTestPath } from '@/components/library/testAccess';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import { findRetakePrompt, type RetakePrompt } from '@/core/retakes';
import { addDays } from '@/core/weeks';
import { useTests } from '@/store/content';
import { useGoals, useToday } from '@/store/goals';
import { useResults } from '@/store/results';
import { useClockStore } from '@/store/useClockStore';
import { updatePreferences, usePreferenceStore } from '@/store/usePreferenceStore';

const SNOOZE_DAYS = 14;

function InvitationCard({ goal, result, weekCount }: RetakePrompt): ReactElement | null {
  const { t } = useTranslation('plan');
  const today = useToday();
  const snoozedUntil = usePreferenceStore((state) => state.retakeSnoozedUntil);
  const test = useTests().find(({ id }) => id === result.testId);
  const getStatus = useTestStatuses();
  if (!test || (snoozedUntil && today < snoozedUntil)) return null;

  const { access, answeredCount } = getStatus(test);
  // Home already offers to resume a retake that has begun.
  if (answeredCount !== undefined) return null;

  return (
    <Card edge={test.areaId} isPadded={false} className="gap-3 p-4">
      <DetailRow
        title={t('retake.title')}
        detail={t('retake.message', { weekCount, goal: goal.title, test: test.title })}
        leading={<IconDisc name="repeat" accent={test.areaId} />}
      />
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          size="compact"
          label={t('retake.start')}
          onPress={() => router.navigate(getTestPath(test.id, access))}
        />
        <PillButton
          size="compact"
          variant="tinted"
          label={t('retake.snooze')}
          onPress={() => updatePreferences({ retakeSnoozedUntil: addDays(today, SNOOZE_DAYS) })}
        />
      </View>
    </Card>
  );
}

function ComparisonCard({ result }: RetakePrompt): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <TouchableCard
      edge={result.areaId}
      isPadded={false}
      className="p-4"
      onPress={() => router.navigate(`/result/${result.id}/compare`)}
    >
      <DetailRow
        title={t('retake.comparisonTitle')}
        detail={t('retake.comparisonDetail', { test: result.testTitle })}
        leading={<IconDisc name="analytics" accent={result.areaId} />}
        trailing={<Chevron />}
      />
    </TouchableCard>
  );
}

/** Invites a retake of a goal's source test, and afterwards leads to the comparison. */
export function RetakeCard(): ReactElement | null {
  const nowMs = useClockStore((state) => state.nowMs);
  const prompt = findRetakePrompt(useGoals(), useResults(), nowMs);
  if (!prompt) return null;
  return prompt.kind === 'invitation' ? <InvitationCard {...prompt} /> : <ComparisonCard {...prompt} />;
}
