import type { CompiledTest, ContentBuild } from '@/content/build/buildContent';
import { findDuplicates } from '@/content/build/findDuplicates';
import { createProblem, type Problem } from '@/content/build/problems';
import { normalizeText } from '@/content/build/words';
import { formatFileName } from '@/content/tool/formatting';
import { locateBands } from '@/content/tool/rules/locateContent';
import { AREA_IDS } from '@/core/areas';

function checkAreaLabels(tests: CompiledTest[]): Problem[] {
  // Tests that share a scale hold the same source object, which the Set counts once.
  const scales = new Set(tests.flatMap(({ categories }) => categories.map(({ source }) => source)));
  return findDuplicates([...scales].flatMap(locateBands), ({ value }) => normalizeText(value.label)).map(
    ({ original, duplicate }) =>
      createProblem(
        duplicate,
        ['label'],
        `The label "${duplicate.value.label}" already means something else in this area, in ${formatFileName(original.file)}. Make one of them more specific.`,
      ),
  );
}

/** AI requests carry labels alone, so within an area one label means one thing. */
export function checkLabels({ compiledTests }: ContentBuild): Problem[] {
  return AREA_IDS.flatMap((areaId) =>
    checkAreaLabels(compiledTests.filter(({ pack }) => pack.test.areaId === areaId)),
  );
}
