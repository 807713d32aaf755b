import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import type { Result } from '@/core/schemas/records';
import { useResult } from '@/store/results';

/** Renders `children` with the result of the route's `resultId`, and remounts them when that id changes. */
export function ResultGate({ children }: { children: (result: Result) => ReactElement }): ReactElement {
  const { resultId } = useLocalSearchParams<{ resultId: string }>();
  const result = useResult(resultId);
  return result ? <Fragment key={result.id}>{children(result)}</Fragment> : <NotFoundScreen />;
}
