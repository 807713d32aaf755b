import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaHeader } from '@/components/area/AreaHeader';
import { AreaResults } from '@/components/area/AreaResults';
import { EmptyAreaCard } from '@/components/area/EmptyAreaCard';
import { NextAreaTest } from '@/components/area/NextAreaTest';
import { ShortGroup } from '@/components/area/ShortGroup';
import { GuideEntry } from '@/components/guide/GuideEntry';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { TopBar } from '@/components/kit/TopBar';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SupportCard } from '@/components/support/SupportCard';
import { getAreaProgress, getCompletedTestIds } from '@/core/library';
import { getCurrentFlags } from '@/core/results';
import { useTests } from '@/store/content';
import { useResults } from '@/store/results';

export default function AreaReviewScreen(): ReactElement {
  const { t } = useTranslation('area');
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  const tests = useTests().filter((test) => test.areaId === areaId);
  const results = useResults().filter((result) => result.areaId === areaId);
  const progress = getAreaProgress(tests, results).find((area) => area.areaId === areaId);
  if (!progress) return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar />
      <ScreenBody>
        <AreaHeader {...progress} />
        <SupportCard flags={getCurrentFlags(results)} />
        {results.length === 0 ? (
          <EmptyAreaCard areaId={progress.areaId} />
        ) : (
          <>
            <SectionTitle
              title={t('results.title')}
              link={{ label: t('results.seeAll'), onPress: () => router.navigate(`/gallery?area=${areaId}`) }}
            />
            <AreaResults results={results} />
            <GuideEntry areaId={progress.areaId} />
            <SectionTitle title={t('shorts.title')} />
            {[...getCompletedTestIds(results)].map((testId) => (
              <ShortGroup key={testId} results={results.filter((result) => result.testId === testId)} />
            ))}
          </>
        )}
        <NextAreaTest tests={tests} results={results} />
      </ScreenBody>
    </Screen>
  );
}
