import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { PackGate } from '@/components/library/PackGate';
import { getAccess, getTestPath } from '@/components/library/testAccess';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import type { TestPack, TestSummary } from '@/core/schemas/content';
import { readAttemptState } from '@/store/attempts';
import { useTests } from '@/store/content';
import { useTier } from '@/store/useSessionStore';

interface TestGateProps {
  children: (pack: TestPack) => ReactElement;
}

function AccessGate({ test, children }: TestGateProps & { test: TestSummary }): ReactElement {
  const [attemptState] = useState(() => readAttemptState(test));
  const tier = useTier();
  // Memoised: finishing an attempt begun under premium must not lock the screen before its Result opens.
  const access = useMemo(() => getAccess(test, tier, readAttemptState(test)), [test, tier]);
  if (access !== 'open') return <Redirect href={getTestPath(test.id, access)} />;

  return (
    <PackGate
      testId={test.id}
      minVersion={attemptState.kind === 'resume' ? attemptState.attempt.testVersion : undefined}
    >
      {children}
    </PackGate>
  );
}

/** Applies the access rule to the route's `testId`, so that it also holds for deep links. */
export function TestGate({ children }: TestGateProps): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const test = useTests().find(({ id }) => id === testId);
  if (!test) return <NotFoundScreen />;
  return (
    <AccessGate key={test.id} test={test}>
      {children}
    </AccessGate>
  );
}
