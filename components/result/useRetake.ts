import { router } from 'expo-router';

import { getTestPath } from '@/components/library/testAccess';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import { useTests } from '@/store/content';

/** Opens the test's Intro, or the screen that unlocks it. Undefined once the test has left the catalogue. */
export function useRetake(testId: string): (() => void) | undefined {
  const test = useTests().find(({ id }) => id === testId);
  const getStatus = useTestStatuses();
  return test && ((): void => router.navigate(getTestPath(test.id, getStatus(test).access)));
}
