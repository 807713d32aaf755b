import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideEntry } from '@/components/guide/GuideEntry';
import { AreaGrid } from '@/components/home/AreaGrid';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LatestResultCard } from '@/components/home/LatestResultCard';
import { OpenAttempts } from '@/components/home/OpenAttempts';
import { StarterCard } from '@/components/home/StarterCard';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import { RetakeCard } from '@/components/plan/RetakeCard';
import { TodaySection } from '@/components/plan/TodaySection';
import { SessionExpiredNotice } from '@/components/sync/SessionExpiredNotice';
import { getAreaProgress, suggestNextTest } from '@/core/library';
import { useTests } from '@/store/content';
import { useResults } from '@/store/results';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const tests = useTests();
  const results = useResults();
  const getStatus = useTestStatuses();

  const latestResult = results.at(0);
  const unstartedTests = tests.filter((test) => getStatus(test).answeredCount === undefined);
  const suggestedTest = suggestNextTest(unstartedTests, results);

  return (
    <Screen edges={['top']}>
      <HomeHeader />
      <ScreenBody>
        <SessionExpiredNotice returnPath="/" />
        {latestResult && <LatestResultCard result={latestResult} />}
        {!latestResult && suggestedTest?.isStarter && <StarterCard test={suggestedTest} />}
        <OpenAttempts />
        <SectionTitle
          title={t('areas.title')}
          link={latestResult && { label: t('gallery'), onPress: () => router.navigate('/gallery') }}
        />
        <AreaGrid areas={getAreaProgress(tests, results)} />
        <TodaySection />
        <RetakeCard />
        <GuideEntry />
        {latestResult && suggestedTest && (
          <>
            <SectionTitle
              title={t('suggestion.title')}
              link={{ label: t('suggestion.seeAll'), onPress: () => router.navigate('/tests') }}
            />
            <TestRow test={suggestedTest} {...getStatus(suggestedTest)} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
