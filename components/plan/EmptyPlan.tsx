import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Notice } from '@/components/kit/Notice';
import { PillButton } from '@/components/kit/PillButton';
import { ScreenBody } from '@/components/kit/Screen';
import { GroupLabel } from '@/components/kit/SectionTitle';
import { LoadingIndicator, StateMessage } from '@/components/kit/StateMessage';
import { TabHeader } from '@/components/kit/TopBar';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { ActionCard } from '@/components/plan/ActionCard';
import { addToPlan } from '@/components/plan/addToPlan';
import { InactiveGoalsLink } from '@/components/plan/InactiveGoalsLink';
import { useSuggestions } from '@/components/plan/useSuggestions';
import type { Result } from '@/core/schemas/records';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { useTestPack } from '@/store/content';
import { openNewGoal } from '@/store/planNavigation';
import { useResults } from '@/store/results';

function SuggestionList({ result }: { result: Result }): ReactElement | null {
  const { t } = useTranslation(['plan', 'common']);
  const { data: pack, error, isFetching, refetch } = useTestPack(result.testId);
  const actions = useSuggestions(result);

  if (!pack && isFetching) return <LoadingIndicator />;
  if (!pack) {
    const isOffline = !error || getApiErrorCode(error) === 'offline';
    return (
      <Notice
        icon={isOffline ? 'cloud-offline' : 'rainy'}
        text={t(isOffline ? 'empty.offline' : 'empty.failed')}
        action={{ label: t('common:tryAgain'), onPress: refetch }}
      />
    );
  }
  if (actions.length === 0) return null;
  return (
    <>
      <GroupLabel text={t('suggestionSource', { test: result.testTitle })} />
      {actions.map((action) => (
        <ActionCard key={action.shortId} action={action} onAdd={() => addToPlan(action, result.id)} />
      ))}
    </>
  );
}

/** Plan while no goal is active. */
export function EmptyPlan(): ReactElement {
  const { t } = useTranslation('plan');
  const latestResult = useResults().at(0);
  const newGoalButton = (
    <PillButton label={t('newGoal')} icon="add" size="compact" variant="tinted" onPress={openNewGoal} />
  );

  return (
    <>
      <TabHeader title={t('title')} trailing={newGoalButton} />
      <ScreenBody>
        <InactiveGoalsLink />
        {latestResult ? (
          <>
            <Card isPadded={false} className="overflow-hidden">
              <View className="h-24">
                <ResultPicture result={latestResult} />
              </View>
              <View className="px-4 py-3">
                <DetailRow title={t('empty.title')} detail={t('empty.withResult')} />
              </View>
            </Card>
            <SuggestionList result={latestResult} />
          </>
        ) : (
          <StateMessage
            icon="flag"
            title={t('empty.title')}
            message={t('empty.withoutResult')}
            action={{ label: t('empty.findTest'), onPress: () => router.navigate('/tests') }}
          />
        )}
      </ScreenBody>
    </>
  );
}
