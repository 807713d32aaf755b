import { AREA_IDS, type AreaId } from '@/core/areas';
import type { TestSummary } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';

export interface AreaProgress {
  areaId: AreaId;
  doneCount: number;
  testCount: number;
}

export interface TestFilter {
  query: string;
  areaId?: AreaId;
}

type TestReference = Pick<Result, 'testId'>;

export function getCompletedTestIds(results: TestReference[]): Set<string> {
  return new Set(results.map(({ testId }) => testId));
}

/** Counts distinct tests, so a retake does not raise a ratio. */
export function getAreaProgress(tests: TestSummary[], results: TestReference[]): AreaProgress[] {
  const completedTestIds = getCompletedTestIds(results);
  return AREA_IDS.map((areaId) => {
    const areaTests = tests.filter((test) => test.areaId === areaId);
    const doneCount = areaTests.filter(({ id }) => completedTestIds.has(id)).length;
    return { areaId, doneCount, testCount: areaTests.length };
  });
}

/** Prefers, in order: the starter, a free test, a validated one, a less explored area. */
export function suggestNextTest(tests: TestSummary[], results: TestReference[]): TestSummary | undefined {
  const completedTestIds = getCompletedTestIds(results);
  const doneCounts = new Map(
    getAreaProgress(tests, results).map(({ areaId, doneCount }) => [areaId, doneCount]),
  );

  return tests
    .filter(({ id }) => !completedTestIds.has(id))
    .sort(
      (a, b) =>
        Number(b.isStarter) - Number(a.isStarter) ||
        Number(a.isPremium) - Number(b.isPremium) ||
        Number(b.evidenceLevel === 'validated') - Number(a.evidenceLevel === 'validated') ||
        (doneCounts.get(a.areaId) ?? 0) - (doneCounts.get(b.areaId) ?? 0),
    )
    .at(0);
}

/** Drops case, accents and punctuation, so that "burnout" finds "Burn-out". */
function normaliseForSearch(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function filterTests(tests: TestSummary[], { query, areaId }: TestFilter): TestSummary[] {
  const terms = query.split(/\s+/).map(normaliseForSearch);
  return tests.filter((test) => {
    const title = normaliseForSearch(test.title);
    return (!areaId || test.areaId === areaId) && terms.every((term) => title.includes(term));
  });
}
