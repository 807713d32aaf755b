import { useDeferredValue, type ReactElement } from 'react';

import { ShortGroup } from '@/components/area/ShortGroup';
import { usePackLoading } from '@/components/library/usePackLoading';
import { getCompletedTestIds } from '@/core/library';
import type { Result } from '@/core/schemas/records';
import { useTestPacks } from '@/store/content';

interface AreaShortsProps {
  /** The results of one area, newest first. */
  results: Result[];
  footer: ReactElement;
}

/** The groups and `footer` appear together once the packs are read, so that no late group moves the rest. */
export function AreaShorts({ results, footer }: AreaShortsProps): ReactElement | null {
  const testIds = [...getCompletedTestIds(results)];
  const isLoading = usePackLoading(useTestPacks(testIds).some(({ isPending }) => isPending));
  const areGroupsShown = useDeferredValue(!isLoading);
  if (!areGroupsShown) return null;

  return (
    <>
      {testIds.map((testId) => (
        <ShortGroup key={testId} results={results.filter((result) => result.testId === testId)} />
      ))}
      {footer}
    </>
  );
}
