import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import { suggestNextTest } from '@/core/library';
import type { TestSummary } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';

/** `tests` and `results` are those of one area. A test in progress comes before a new one. */
export function NextAreaTest({ tests, results }: { tests: TestSummary[]; results: Result[] }): ReactElement {
  const { t } = useTranslation('area');
  const getStatus = useTestStatuses();
  const nextTest =
    tests.find((test) => getStatus(test).answeredCount !== undefined) ?? suggestNextTest(tests, results);
  if (!nextTest) return <Notice accent="done" icon="checkmark-circle" text={t('nextTest.allDone')} />;

  return (
    <>
      <SectionTitle
        title={t('nextTest.title')}
        link={{ label: t('nextTest.seeAll'), onPress: () => router.dismissTo('/tests') }}
      />
      <TestRow test={nextTest} {...getStatus(nextTest)} />
    </>
  );
}
