import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaHeader } from '@/components/area/AreaHeader';
import { AreaResults } from '@/components/area/AreaResults';
import { AreaShorts } from '@/components/area/AreaShorts';
import { EmptyAreaCard } from '@/components/area/EmptyAreaCard';
import { NextAreaTest } from '@/components/area/NextAreaTest';
import { GuideEntry } from '@/components/guide/GuideEntry';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { TopBar } from '@/components/kit/TopBar';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SupportCard } from '@/components/support/SupportCard';
import { getAreaProgress } from '@/core/library';
import { getCurrentFlags } from '@/core/results';
import { useTests } from '@/store/content';
import { useResults } from '@/store/results';

export default function AreaReviewScreen(): ReactElement {
  const { t } = useTranslation('area');
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  const tests = useTests().filter((test) => test.areaId === areaId);
  const results = useResults().filter((result) => result.areaId === areaId);
  const progress = getAreaProgress(tests, results).find((area) => area.areaId === areaId);
  // The Shorts read a pack for each test, so they follow the first frame in a background render.
  const areShortsMounted = useDeferredValue(true, false);
  if (!progress) return <NotFoundScreen />;

  const nextTest = <NextAreaTest tests={tests} results={results} />;
  return (
    <Screen>
      <TopBar />
      <ScreenBody>
        <AreaHeader {...progress} />
        <SupportCard flags={getCurrentFlags(results)} />
        {results.length === 0 ? (
          <>
            <EmptyAreaCard areaId={progress.areaId} />
            {nextTest}
          </>
        ) : (
          <>
            <SectionTitle
              title={t('results.title')}
              link={{ label: t('results.seeAll'), onPress: () => router.navigate(`/gallery?area=${areaId}`) }}
            />
            <AreaResults results={results} />
            <GuideEntry areaId={progress.areaId} />
            <SectionTitle title={t('shorts.title')} />
            {areShortsMounted && <AreaShorts results={results} footer={nextTest} />}
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
